import { Page } from '../shared/ui/Page';

export const LinkMeter = () => <Page />;
