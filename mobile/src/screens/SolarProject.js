import { Projects } from '../features/solar/Projects';
import { texts } from '../features/solar/texts';
import { useTexts } from '../shared/i18n/translate';
import { Page } from '../shared/ui/Page';

export function SolarProject() {
  const t = useTexts(texts);
  return (
    <Page title={t('title')}>
      <Projects />
    </Page>
  );
}
