import { Page } from '../../shared/ui/Page';
import { QueryView } from '../../shared/ui/states';
import { useMeter, useMeterDetail } from './hooks';
import { MeterRow } from './MeterRow';

/** A page about one meter: which it is, then `children(meter, detail)`. */
export function MeterPage({ meterId, children }) {
  const meterQuery = useMeter(meterId);
  const detailQuery = useMeterDetail(meterId);
  return (
    <Page>
      <QueryView query={meterQuery}>
        {(meter) => (
          <>
            <MeterRow meter={meter} />
            <QueryView key={meter.id} query={detailQuery}>
              {(detail) => children(meter, detail)}
            </QueryView>
          </>
        )}
      </QueryView>
    </Page>
  );
}
