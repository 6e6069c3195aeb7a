import { endpoints } from '../../shared/api/endpoints';

export const changePassword = (client, body) => client.put(endpoints.password, body);

export const changeEmail = async (client, body) => (await client.post(endpoints.email, body)).data;

export const resendCode = async (client, body) => (await client.post(endpoints.resend, body)).data;

export const confirmEmail = (client, body) => client.post(endpoints.confirmEmail, body);

export const fetchSessions = async (client) => (await client.get(endpoints.sessions)).data.sessions;

export const endSession = (client, id) => client.delete(endpoints.session(id));
