import { Page } from '../shared/ui/Page';

export const ChangePassword = () => <Page />;
