import { useRuntime } from '@ritumitra/frontend/src/hooks';
import { useEffect } from 'react';
import { messageInbox } from './messageInbox';

const POLL_INTERVAL_MS = 1000;
const SMS_MESSAGE_ID = 'sms';

/** While signed out, shows each new message of the dev server's SMS fake. */
export function useSmsPolling(): void {
  const { http, session } = useRuntime();

  useEffect(() => {
    if (session) return;
    let knownCount = Infinity;

    async function showNewMessage(): Promise<void> {
      const { data: messages } = await http.get<{ phone: string; text: string }[]>('/dev/sms');
      const latestMessage = messages.at(-1);
      if (latestMessage && messages.length > knownCount) {
        messageInbox.add({
          id: SMS_MESSAGE_ID,
          title: `SMS to ${latestMessage.phone}`,
          body: latestMessage.text,
        });
      }
      knownCount = messages.length;
    }

    // The sign-in screen reports an unreachable server.
    const poll = () => void showNewMessage().catch(() => undefined);
    poll();
    const timer = setInterval(poll, POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      messageInbox.remove(SMS_MESSAGE_ID);
    };
  }, [http, session]);
}
