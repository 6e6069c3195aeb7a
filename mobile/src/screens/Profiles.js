import { Switcher } from '../features/profiles/Switcher';
import { Page } from '../shared/ui/Page';

export function Profiles({ route }) {
  return (
    <Page refreshes={false}>
      <Switcher isLinkOrphaned={route.params?.isLinkOrphaned} />
    </Page>
  );
}
