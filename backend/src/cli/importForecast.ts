import type { ServerContext } from '../common/context';

export const runImportForecast: (context: ServerContext, args: string[]) => Promise<void> = () =>
  Promise.reject(new Error('not implemented'));
