import { Page } from '../shared/ui/Page';

export const AllMeters = () => <Page />;
