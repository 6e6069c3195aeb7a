import { createTestDatabase } from './database.js';
import { cleanUp } from './real/cleanUp.js';
import { newInstallation } from './real/installation.js';

/** For a test's `skip` option. */
export const WITHOUT_POSTGRES = !process.env.TEST_DATABASE_URL && 'TEST_DATABASE_URL is not set';

/** An empty installation for real processes, on the engine under test, removed with test `t`. */
export async function testInstallation(t) {
  const database = await createTestDatabase();
  t.after(() => cleanUp().then(database.drop));
  return newInstallation({ databaseUrl: database.url });
}
