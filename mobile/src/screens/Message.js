import { Page } from '../shared/ui/Page';

export const Message = () => <Page />;
