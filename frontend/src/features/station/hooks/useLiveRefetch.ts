import { MINUTE_MS, type SensorReading, type StationReadingEvent } from '@ritumitra/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import { type QueryResult, useAutoRefetch, useRuntime } from '../../../hooks';

/** Refetches `query` after each reading of the farm's station, and after a gap in the connection. */
export function useLiveRefetch(
  farmId: string | undefined,
  query: QueryResult,
  onReading?: (reading: SensorReading) => void,
): void {
  const { socket } = useRuntime();
  const isOutdated = useRef(false);
  useAutoRefetch(query, { maxAgeMs: MINUTE_MS });

  // A request in flight may predate the reading, so the refetch waits until it has ended.
  const refetchIfOutdated = useEffectEvent(() => {
    if (!isOutdated.current || query.isFetching || query.isUninitialized) return;
    isOutdated.current = false;
    void query.refetch();
  });
  useEffect(() => refetchIfOutdated(), [query.isFetching]);

  const notifyReading = useEffectEvent((reading: SensorReading) => onReading?.(reading));
  useEffect(() => {
    function handleEvent(event: StationReadingEvent): void {
      if (event.farmId !== farmId) return;
      notifyReading(event.reading);
      isOutdated.current = true;
      refetchIfOutdated();
    }
    socket.on('station:reading', handleEvent);
    return () => {
      socket.off('station:reading', handleEvent);
    };
  }, [socket, farmId]);
}
