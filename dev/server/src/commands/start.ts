import { createMysqlDatabase, exitWithError } from '@ritumitra/backend';
import { createMissingDatabase, getDevDatabaseUrl } from '../mysqlServer';
import { runDevEnvironment } from '../runDevEnvironment';

const databaseUrl = getDevDatabaseUrl();

await createMissingDatabase(databaseUrl).catch((cause: unknown) => {
  exitWithError(
    new Error('Start MySQL, set DATABASE_URL, or run "npm run dev:memory" instead', { cause }),
  );
});
await runDevEnvironment(createMysqlDatabase(databaseUrl)).catch(exitWithError);
