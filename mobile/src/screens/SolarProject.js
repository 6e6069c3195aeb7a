import { Projects } from '../features/solar/Projects';
import { Page } from '../shared/ui/Page';

export function SolarProject() {
  return (
    <Page>
      <Projects />
    </Page>
  );
}
