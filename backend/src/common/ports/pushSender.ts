import type { PushPayload } from '@ritumitra/domain';

export interface PushSender {
  send(userId: string, payload: PushPayload): Promise<void>;
}
