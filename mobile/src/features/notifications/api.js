import { endpoints } from '../../shared/api/endpoints';

/** Changes no toggle. The server takes the language of its mail from the call's header. */
export const tellLanguage = (client) => client.put(endpoints.prefs, {});
