import type { DiscardedValue, SensorReading } from '@ritumitra/domain';
import type { Generated } from 'kysely';
import type { JsonColumn } from './columns';

// Reading times are epoch milliseconds, so that SQL groups them into intervals by integer arithmetic.
export interface StationTables {
  stations: {
    id: Generated<number>;
    serial: string;
    keyHash: string;
    farmId: string | null;
    /** Outlives the link, to tell a new owner from a farm that links the station again. */
    lastLinkedFarmId: string | null;
    /** Earlier readings belong to an earlier link. */
    visibleFromMs: Generated<number>;
    lastSeenMs: number | null;
    /** A copy of the newest VWC, which saves the irrigation rule a query. */
    latestVwcPct: number | null;
    latestVwcMs: number | null;
  };
  readings: Omit<SensorReading, 'ts'> & { stationId: number; timeMs: number };
  discardedValues: Omit<DiscardedValue, 'value'> & {
    id: Generated<number>;
    stationId: number;
    /** Null when the value is not a number; `valueText` then holds it. */
    value: number | null;
    valueText: string | null;
    receivedAt: Date;
  };
  stationLinkFailures: { userId: string; failureTimesMs: JsonColumn<number[]> };
}
