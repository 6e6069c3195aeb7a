import { Page } from '../shared/ui/Page';

export const SolarProject = () => <Page />;
