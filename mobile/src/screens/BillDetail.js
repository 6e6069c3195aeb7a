import { Page } from '../shared/ui/Page';

export const BillDetail = () => <Page />;
