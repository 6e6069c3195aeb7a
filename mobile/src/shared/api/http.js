import axios from 'axios';

export const send = (request) => axios.request(request);
