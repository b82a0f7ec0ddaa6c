import { exitWithError } from '@ritumitra/backend';
import { createMemoryDatabase } from '../memoryDatabase';
import { runDevEnvironment } from '../runDevEnvironment';

await runDevEnvironment(createMemoryDatabase()).catch(exitWithError);
