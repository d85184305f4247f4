import { dropDatabase, getDatabaseName, loadDevConfig } from './databases.js';
import { exitWithError, prepareDatabase } from './prepareDatabase.js';

try {
  const { databaseUrl, mediaDirectory } = loadDevConfig();
  await dropDatabase(databaseUrl);
  await prepareDatabase(databaseUrl, mediaDirectory);
  console.log(`Recreated the database "${getDatabaseName(databaseUrl)}" with demo data.`);
} catch (error) {
  exitWithError(error);
}
