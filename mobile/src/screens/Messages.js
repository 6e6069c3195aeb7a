import { Page } from '../shared/ui/Page';

export const Messages = () => <Page />;
