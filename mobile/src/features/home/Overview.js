import { ownOpenBills } from '@utility-account/rules/bills.js';
import { useState } from 'react';
import { isActive } from '../../entities/meter/describe';
import { LinkFirst } from '../../entities/meter/LinkFirst';
import { useTexts } from '../../shared/i18n/translate';
import { useToday } from '../../shared/today';
import { List } from '../../shared/ui/List';
import { Text } from '../../shared/ui/Text';
import { DebtCard } from './DebtCard';
import { Greeting } from './Greeting';
import { HomeTiles } from './HomeTiles';
import { InactiveToggle } from './InactiveToggle';
import { MeterCard } from './MeterCard';
import { texts } from './texts';

/** Below more meters than this, the tiles would be too far to scroll to. */
const MOST_ABOVE_TILES = 6;
const TOGGLE = { id: 'toggle' };
const typeOf = (item) => (item === TOGGLE ? 'toggle' : 'meter');

/** Home's content. `Trend` draws a meter's recent use on its card. */
export function Overview({ home: { meters, user }, Trend }) {
  const t = useTexts(texts);
  const today = useToday();
  const active = meters.filter((meter) => isActive(meter, today));
  const inactive = meters.filter((meter) => !isActive(meter, today));
  const [unfolded, setUnfolded] = useState(null);
  const isOpen = unfolded ?? active.length === 0;

  const rows = [...active, ...(inactive.length > 0 ? [TOGGLE] : []), ...(isOpen ? inactive : [])];
  const renderItem = ({ item }) =>
    item === TOGGLE ? (
      <InactiveToggle count={inactive.length} isOpen={isOpen} onChange={setUnfolded} />
    ) : (
      <MeterCard meter={item} Trend={Trend} />
    );
  const tilesLead = active.length > MOST_ABOVE_TILES;
  const holdsAny = meters.some(({ role }) => role === 'holder');

  return (
    <List
      data={rows}
      renderItem={renderItem}
      getItemType={typeOf}
      header={
        <>
          <Greeting user={user} meterCount={active.length} />
          {holdsAny && <DebtCard openBills={ownOpenBills(meters)} />}
          {tilesLead && <HomeTiles />}
          {active.length > 0 && <Text variant="section">{t('myMeters')}</Text>}
        </>
      }
      empty={<LinkFirst detail={t('noMetersDetail')} />}
      footer={meters.length > 0 && !tilesLead && <HomeTiles />}
    />
  );
}
