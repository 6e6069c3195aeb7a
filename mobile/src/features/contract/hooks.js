import { useWrite } from '../../shared/profiles/calls';
import { saveDelivery } from './api';

export const useSaveDelivery = () => useWrite(saveDelivery).mutateAsync;
