import {
  type CleanedReadings,
  cleanReadings,
  type IngestResult,
  type ReadingInput,
} from '@ritumitra/domain';
import compact from 'lodash/compact.js';
import { ApiError } from '../../common/apiError';
import type { ServerContext } from '../../common/context';
import { isConnectionError } from '../../common/database';
import { hashSecret } from '../../common/secrets';
import { loadCatalogVersion } from '../catalog';
import { createGroupCommit } from './groupCommit';
import { findStationKeys } from './ingestRepository';
import { storeUploads } from './storeReadings';

const MAX_LOGGED_VALUES = 10;

interface IngestRequest extends CleanedReadings {
  serial: string;
  keyHash: string;
}

type IngestReadings = (
  serial: string,
  stationKey: string,
  inputs: ReadingInput[],
) => Promise<IngestResult>;

/** Returns the ingest use case. Requests that arrive together share one transaction. */
export function createReadingIngest(context: ServerContext): IngestReadings {
  const commitRequest = createGroupCommit<IngestRequest, boolean>((requests) =>
    commitGroup(context, requests),
  );

  return async (serial, stationKey, inputs) => {
    const { readings, discardedValues } = cleanReadings(inputs, context.clock.now());
    const isKeyValid = await commitRequest({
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
  requests: readonly IngestRequest[],
): Promise<(boolean | Error)[]> {
  try {
    return await commitRequests(context, requests);
  } catch (error) {
    if (isConnectionError(error)) throw error;
    context.logger.warn({ err: error, requestCount: requests.length }, 'group commit failed');
  }

  const results: (boolean | Error)[] = [];
  for (const request of requests) {
    results.push(...(await commitRequests(context, [request]).catch((error: Error) => [error])));
  }
  return results;
}

/** Stores the requests whose key is valid, and returns for each request whether it was. */
async function commitRequests(
  context: ServerContext,
  requests: readonly IngestRequest[],
): Promise<boolean[]> {
  const stations = await findStationKeys(
    context.database,
    requests.map(({ serial }) => serial),
  );
  const stationsBySerial = new Map(stations.map((station) => [station.serial, station]));
  const uploads = requests.map(({ serial, keyHash, readings, discardedValues }) => {
    const station = stationsBySerial.get(serial);
    return station?.keyHash === keyHash
      ? { stationId: station.id, userId: station.userId, readings, discardedValues }
      : null;
  });
  if (stations[0] && uploads.some(Boolean)) {
    const catalog = await loadCatalogVersion(context.database, stations[0].catalogVersion);
    await storeUploads(context, catalog, compact(uploads));
  }
  return uploads.map(Boolean);
}
