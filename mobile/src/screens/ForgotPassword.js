import { Page } from '../shared/ui/Page';

export const ForgotPassword = () => <Page />;
