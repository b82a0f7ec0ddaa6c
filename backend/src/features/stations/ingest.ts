import { cleanReadings, type IngestResult, type ReadingInput } from '@ritumitra/domain';
import { ApiError } from '../../common/apiError';
import type { ServerContext } from '../../common/context';
import { isConnectionError } from '../../common/database';
import { hashSecret } from '../../common/secrets';
import { createGroupCommit } from './groupCommit';
import { storeUploads, type Upload } from './storeReadings';

const MAX_LOGGED_VALUES = 10;

type IngestReadings = (
  serial: string,
  stationKey: string,
  inputs: ReadingInput[],
) => Promise<IngestResult>;

/** Returns the ingest use case. Requests that arrive together share one transaction. */
export function createReadingIngest(context: ServerContext): IngestReadings {
  const commitUpload = createGroupCommit<Upload, boolean>((uploads) =>
    commitGroup(context, uploads),
  );

  return async (serial, stationKey, inputs) => {
    const { readings, discardedValues } = cleanReadings(inputs, context.clock.now());
    const isKeyValid = await commitUpload({
      serial,
      keyHash: hashSecret(stationKey),
      readings,
      discardedValues,
    });
    if (!isKeyValid) throw createInvalidKeyError();

    if (discardedValues.length > 0) {
      const loggedValues = discardedValues.slice(0, MAX_LOGGED_VALUES);
      context.logger.warn(
        { serial, discardedCount: discardedValues.length, discardedValues: loggedValues },
        'discarded impossible sensor values',
      );
    }
    return { acceptedCount: readings.length, discardedValues };
  };
}

export function createInvalidKeyError(): ApiError {
  return new ApiError('unauthenticated', 'the bearer token is not the key of this station');
}

/** When the shared transaction fails, each request gets its own, so that one cannot fail the rest. */
async function commitGroup(
  context: ServerContext,
  uploads: readonly Upload[],
): Promise<(boolean | Error)[]> {
  try {
    return await storeUploads(context, uploads);
  } catch (error) {
    if (isConnectionError(error)) throw error;
    context.logger.warn({ err: error, requestCount: uploads.length }, 'group commit failed');
  }

  const results: (boolean | Error)[] = [];
  for (const upload of uploads) {
    results.push(...(await storeUploads(context, [upload]).catch((error: Error) => [error])));
  }
  return results;
}
