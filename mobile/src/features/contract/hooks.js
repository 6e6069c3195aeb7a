import { useWrite } from '../../shared/profiles/hooks';
import { saveDelivery } from './api';

export const useSaveDelivery = () => useWrite(saveDelivery).mutateAsync;
