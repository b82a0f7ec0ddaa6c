import { buildProductionServer } from '../buildProductionServer';
import { exitWithError } from '../common/exitWithError';
import type { SmsSender } from '../common/ports/smsSender';
import { readSettings } from '../settings';
import { runCreateUser } from './createUser';
import { runImportForecast } from './importForecast';
import { runRaiseRevisions } from './raiseRevisions';

const USAGE = `Usage: npm run admin -- <command>
  create-user --phone PHONE --name NAME --role farmer|expert|admin
  import-forecast FILE...
  raise-revisions`;

const COMMANDS = new Map([
  ['create-user', runCreateUser],
  ['import-forecast', runImportForecast],
  ['raise-revisions', runRaiseRevisions],
]);

const disabledSmsSender: SmsSender = {
  send: () => Promise.reject(new Error('admin commands do not send SMS')),
};

async function runAdminCommand([commandName = '', ...args]: string[]): Promise<void> {
  const runCommand = COMMANDS.get(commandName);
  if (!runCommand) throw new Error(USAGE);

  const { server, context } = await buildProductionServer(
    readSettings(process.env),
    disabledSmsSender,
  );
  try {
    await runCommand(context, args);
  } finally {
    await server.close();
  }
}

await runAdminCommand(process.argv.slice(2)).catch(exitWithError);
