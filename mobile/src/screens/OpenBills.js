import { Page } from '../shared/ui/Page';

export const OpenBills = () => <Page />;
