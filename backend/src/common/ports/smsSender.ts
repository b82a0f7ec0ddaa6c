import type { Language } from '@ritumitra/domain';

export interface SmsMessage {
  /** E.164. */
  phone: string;
  text: string;
  language: Language;
}

export interface SmsSender {
  /** Rejects when the gateway does not accept `message`. */
  send(message: SmsMessage): Promise<void>;
}
