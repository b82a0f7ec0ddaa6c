import type { PushSender } from '@ritumitra/backend';
import type { PushPayload } from '@ritumitra/domain';

/** Records each send and forwards it to `transport`. */
export class RecordingPushSender implements PushSender {
  readonly sends: { userId: string; payload: PushPayload }[] = [];

  constructor(private readonly transport: PushSender) {}

  send(userId: string, payload: PushPayload): Promise<void> {
    this.sends.push({ userId, payload });
    return this.transport.send(userId, payload);
  }

  /** Forwards the recorded payloads of `userId` again. */
  async replay(userId: string): Promise<void> {
    for (const { payload } of this.sends.filter((send) => send.userId === userId)) {
      await this.transport.send(userId, payload);
    }
  }
}
