import { Switcher } from '../features/profiles/Switcher';
import { texts } from '../features/profiles/texts';
import { useTexts } from '../shared/i18n/translate';
import { Page } from '../shared/ui/Page';

export function Profiles({ route }) {
  const t = useTexts(texts);
  return (
    <Page title={t('title')} refreshes={false}>
      <Switcher isLinkOrphaned={route.params?.isLinkOrphaned} />
    </Page>
  );
}
