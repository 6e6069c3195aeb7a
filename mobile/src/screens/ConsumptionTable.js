import { Page } from '../shared/ui/Page';

export const ConsumptionTable = () => <Page />;
