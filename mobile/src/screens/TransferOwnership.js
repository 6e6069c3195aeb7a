import { Page } from '../shared/ui/Page';

export const TransferOwnership = () => <Page />;
