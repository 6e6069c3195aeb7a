import { cleanUp } from '../../bench/support/cleanUp.js';
import { newInstallation } from '../../bench/support/installation.js';
import { createTestDatabase } from './database.js';

/** For a test's `skip` option. */
export const WITHOUT_POSTGRES = !process.env.TEST_DATABASE_URL && 'TEST_DATABASE_URL is not set';

/** An empty installation for real processes, on the engine under test, removed with test `t`. */
export async function testInstallation(t) {
  const database = await createTestDatabase();
  t.after(() => cleanUp().then(database.drop));
  return newInstallation({ databaseUrl: database.url });
}
