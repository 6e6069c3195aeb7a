import { Page } from '../shared/ui/Page';

export const ChangeAddress = () => <Page />;
