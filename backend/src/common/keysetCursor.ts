import { ApiError } from './apiError';

const CURSOR_PATTERN = /^(\d{1,14})_([\da-f-]*)$/;

/** Returns the cursor of a list that is ordered by an integer and then by a UUID. */
export function formatKeysetCursor(position: number, id = ''): string {
  return `${position}_${id}`;
}

/** Returns null for an absent or empty `cursor`. */
export function parseKeysetCursor(
  cursor: string | undefined,
): { position: number; id: string } | null {
  if (!cursor) return null;
  const [, position, id = ''] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (position === undefined) {
    throw new ApiError('validation_failed', 'cursor: expected a cursor that this route returned');
  }
  return { position: Number(position), id };
}
