import { useHome } from '../entities/meter/hooks';
import { MetersOverview } from '../features/consumption/allMeters/MetersOverview';
import { texts } from '../features/consumption/allMeters/texts';
import { useTexts } from '../shared/i18n/translate';
import { Page } from '../shared/ui/Page';
import { QueryView } from '../shared/ui/states';

export function AllMeters() {
  const t = useTexts(texts);
  return (
    <Page title={t('title')} scroll={false}>
      <QueryView query={useHome()}>{({ meters }) => <MetersOverview meters={meters} />}</QueryView>
    </Page>
  );
}
