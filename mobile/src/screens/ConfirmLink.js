import { Page } from '../shared/ui/Page';

export const ConfirmLink = () => <Page />;
