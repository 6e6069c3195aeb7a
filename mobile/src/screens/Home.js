import { useHome } from '../entities/meter/hooks';
import { MeterTrend } from '../features/consumption/MeterTrend';
import { Overview } from '../features/home/Overview';
import { Page } from '../shared/ui/Page';
import { QueryView } from '../shared/ui/states';

export function Home() {
  return (
    <Page scroll={false}>
      <QueryView query={useHome()}>
        {(home) => <Overview home={home} Trend={MeterTrend} />}
      </QueryView>
    </Page>
  );
}
