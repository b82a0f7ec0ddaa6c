import type { Language } from '@ritumitra/domain';
import type { SmsSender } from '../common/ports/smsSender';

/** Shorter than the app's 10 s request timeout, so the app receives the error. */
const DEFAULT_TIMEOUT_MS = 8000;

interface SmsGatewayOptions {
  /** A GET address with `{phone}`, `{text}` and optionally `{templateId}`. Holds credentials. */
  urlTemplate: string;
  templateIds: Partial<Record<Language, string>>;
  timeoutMs?: number;
}

export function createHttpSmsSender({
  urlTemplate,
  templateIds,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmsGatewayOptions): SmsSender {
  return {
    async send({ phone, text, language }) {
      const url = urlTemplate
        .replaceAll('{phone}', encodeURIComponent(phone))
        .replaceAll('{text}', encodeURIComponent(text))
        .replaceAll('{templateId}', encodeURIComponent(templateIds[language] ?? ''));
      const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) }).catch(
        throwWithoutAddress,
      );
      await response.body?.cancel();
      if (!response.ok) throw new Error(`SMS gateway returned status ${response.status}`);
    },
  };
}

/** The messages of a `fetch` error and its cause quote the address, so only a code is kept. */
function throwWithoutAddress({ name, cause }: Error): never {
  const code = cause instanceof Error && 'code' in cause ? String(cause.code) : name;
  throw new Error(`SMS gateway request failed with ${code}`);
}
