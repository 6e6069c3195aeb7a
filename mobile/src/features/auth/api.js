import { publicClient } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

export const signIn = async (values) => (await publicClient().post(endpoints.login, values)).data;
