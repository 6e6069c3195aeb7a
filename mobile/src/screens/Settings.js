import { Page } from '../shared/ui/Page';

export const Settings = () => <Page />;
