import { exitWithError } from '@ritumitra/backend';
import { API_PORT } from '../devSettings';
import { scenarioNameSchema } from '../simulator';

const name = scenarioNameSchema.safeParse(process.argv[2]);
if (!name.success) {
  exitWithError(`Usage: npm run dev:scenario -- ${scenarioNameSchema.options.join('|')}`);
}

const response = await fetch(`http://127.0.0.1:${API_PORT}/dev/scenario`, {
  method: 'POST',
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify({ name: name.data }),
}).catch(() =>
  exitWithError(`No dev server answers on port ${API_PORT}. Run "npm run dev" first.`),
);

if (!response.ok) exitWithError(await response.text());
console.log(`The simulated stations are now in the scenario "${name.data}".`);
