import { Page } from '../shared/ui/Page';

export const Register = () => <Page />;
