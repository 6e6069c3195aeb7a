import { purgeExpired } from './purge.js';

export const jobs = [{ name: 'purge expired', cron: '17 * * * *', run: purgeExpired }];
