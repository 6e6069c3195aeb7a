import { publicClient } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';
import { deviceName } from '../../shared/device/deviceName';

// None of these is made as the profile on screen, even while another is being added over it.

const post = async (path, body) => (await publicClient.post(path, body)).data;
const startSession = (path, body) => post(path, { ...body, device: deviceName() });

export const register = (person) => post(endpoints.register, person);
export const forgot = (address) => post(endpoints.forgot, address);
export const resend = (attempt) => post(endpoints.resend, attempt);

export const signIn = (credentials) => startSession(endpoints.login, credentials);
export const verify = (entered) => startSession(endpoints.verify, entered);
export const resetByCode = (entered) => startSession(endpoints.reset, entered);
export const resetByLink = (entered) => startSession(endpoints.resetByLink, entered);
