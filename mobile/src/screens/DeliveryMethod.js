import { Page } from '../shared/ui/Page';

export const DeliveryMethod = () => <Page />;
