import { useHome } from '../entities/meter/hooks';
import { MetersOverview } from '../features/consumption/allMeters/MetersOverview';
import { Page } from '../shared/ui/Page';
import { QueryView } from '../shared/ui/states';

export function AllMeters() {
  return (
    <Page scroll={false}>
      <QueryView query={useHome()}>{({ meters }) => <MetersOverview meters={meters} />}</QueryView>
    </Page>
  );
}
