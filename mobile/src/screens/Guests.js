import { Page } from '../shared/ui/Page';

export const Guests = () => <Page />;
