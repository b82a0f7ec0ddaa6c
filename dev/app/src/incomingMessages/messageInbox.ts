export interface IncomingMessage {
  id: string;
  title: string;
  body: string;
  onOpen?: () => void;
}

let messages: IncomingMessage[] = [];
const listeners = new Set<() => void>();

function setMessages(nextMessages: IncomingMessage[]): void {
  messages = nextMessages;
  listeners.forEach((listener) => listener());
}

/** The SMS messages and notifications that the dev app shows in place of the system. */
export const messageInbox = {
  getMessages: () => messages,
  add: (message: IncomingMessage) =>
    setMessages([...messages.filter(({ id }) => id !== message.id), message]),
  remove: (messageId: string) => setMessages(messages.filter(({ id }) => id !== messageId)),
  subscribe: (listener: () => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
