import { useState } from 'react';
import { useMeter } from '../entities/meter/hooks';
import { MeterTabs, tabsOf } from '../entities/meter/MeterTabs';
import { BillsTab } from '../features/bills/BillsTab';
import { ConsumptionTab } from '../features/consumption/ConsumptionTab';
import { ContractTab } from '../features/contract/ContractTab';
import { ReadingsTab } from '../features/readings/ReadingsTab';
import { Page } from '../shared/ui/Page';
import { QueryView } from '../shared/ui/states';

function Sections({ meter, firstTab }) {
  const [chosen, setChosen] = useState(firstTab);
  const tab = tabsOf(meter).includes(chosen) ? chosen : 'consumption';
  return (
    <>
      <MeterTabs meter={meter} tab={tab} onChange={setChosen} />
      {tab === 'consumption' && <ConsumptionTab meter={meter} />}
      {tab === 'bills' && <BillsTab meter={meter} />}
      {tab === 'readings' && <ReadingsTab meter={meter} />}
      {tab === 'contract' && <ContractTab meter={meter} />}
    </>
  );
}

export function MeterDetail({ route: { params } }) {
  return (
    <Page scroll={false}>
      <QueryView query={useMeter(params.meterId)}>
        {(meter) => <Sections key={meter.id} meter={meter} firstTab={params.tab} />}
      </QueryView>
    </Page>
  );
}
