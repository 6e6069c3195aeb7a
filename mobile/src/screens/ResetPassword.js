import { Page } from '../shared/ui/Page';

export const ResetPassword = () => <Page />;
