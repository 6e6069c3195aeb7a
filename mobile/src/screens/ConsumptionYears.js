import { Page } from '../shared/ui/Page';

export const ConsumptionYears = () => <Page />;
