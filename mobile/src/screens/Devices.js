import { Page } from '../shared/ui/Page';

export const Devices = () => <Page />;
