import { selectTables } from '../store';
import type { EntityName, RecordTypes } from '../store/records/recordTables';
import { useAppSelector } from './useRuntime';

/** Returns the record, or undefined when `id` is absent or the record was deleted. */
export function useRecord<Name extends EntityName>(
  entity: Name,
  id: string | null | undefined,
): RecordTypes[Name] | undefined {
  return useAppSelector((state) => (id ? selectTables(state)[entity][id] : undefined));
}
