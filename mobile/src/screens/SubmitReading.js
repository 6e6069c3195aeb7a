import { Page } from '../shared/ui/Page';

export const SubmitReading = () => <Page />;
