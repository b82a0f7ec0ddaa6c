import type { SmsMessage, SmsSender } from '@ritumitra/backend';
import { parsePhoneInput } from '@ritumitra/domain';

export class RecordingSmsSender implements SmsSender {
  readonly messages: SmsMessage[] = [];

  constructor(private readonly onSend?: (message: SmsMessage) => void) {}

  send(message: SmsMessage): Promise<void> {
    this.messages.push(message);
    this.onSend?.(message);
    return Promise.resolve();
  }

  /** Returns the sign-in code in the latest message to `phoneInput`. */
  findLatestCode(phoneInput: string): string | undefined {
    const message = this.messages.findLast(({ phone }) => phone === parsePhoneInput(phoneInput));
    return message?.text.match(/\d{6}/)?.[0];
  }
}
