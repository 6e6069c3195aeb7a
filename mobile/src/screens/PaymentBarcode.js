import { Page } from '../shared/ui/Page';

export const PaymentBarcode = () => <Page />;
