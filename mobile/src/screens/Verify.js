import { Page } from '../shared/ui/Page';

export const Verify = () => <Page />;
