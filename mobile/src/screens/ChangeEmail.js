import { Page } from '../shared/ui/Page';

export const ChangeEmail = () => <Page />;
