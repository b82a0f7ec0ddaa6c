import { type RequestFailure, toRequestFailure } from '../../services/httpClient';
import type { WriteRequest } from '../outbox/outboxEntry';
import type { EntityName, RecordTypes } from '../records/recordTables';
import type { ThunkContext } from '../thunk';

const PHOTO_UPLOAD_TIMEOUT_MS = 120_000;

/** A photo whose file cannot be read is refused, as the server would refuse it. */
const UNREADABLE_PHOTO: RequestFailure = { status: 400, code: 'invalid_image' };

type ReplyRecord = RecordTypes[EntityName];
type SendResult = { reply: ReplyRecord } | { failure: RequestFailure };

export async function sendWriteRequest(
  { photo, ...request }: WriteRequest,
  { http, services }: ThunkContext,
): Promise<SendResult> {
  if (!photo) return toSendResult(http.request(request));

  const form = new FormData();
  form.append('id', photo.id);
  try {
    await services.photoFiles.appendToForm(form, 'photo', photo.uri);
  } catch {
    return { failure: UNREADABLE_PHOTO };
  }
  return toSendResult(http.postForm(request.url, form, { timeout: PHOTO_UPLOAD_TIMEOUT_MS }));
}

export function isTransient({ status }: RequestFailure): boolean {
  return status === null || status === 401 || status === 429 || status >= 500;
}

function toSendResult(response: Promise<{ data: ReplyRecord }>): Promise<SendResult> {
  return response.then(
    ({ data }) => ({ reply: data }),
    (error: unknown) => ({ failure: toRequestFailure(error) }),
  );
}
