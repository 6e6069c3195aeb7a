import { purgeExpired } from './forget.js';

export const jobs = [{ name: 'purge expired', cron: '17 * * * *', run: purgeExpired }];
