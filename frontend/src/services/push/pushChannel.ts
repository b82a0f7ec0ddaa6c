import type { PushPayload } from '@ritumitra/domain';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

type Unsubscribe = () => void;

/** The system's side of notifications. */
export interface NotificationTray {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  show: (payload: PushPayload) => Promise<void>;
  dismissAll: () => Promise<void>;
  /** Reports taps, including the one that started the app. */
  onOpen: (listener: (target: PushPayload['target']) => void) => Unsubscribe;
}

/** Has the system run a task while the app is closed. */
export interface BackgroundScheduler {
  /** Must be called while the bundle loads, because the system starts the task without a screen. */
  defineTask: (task: () => Promise<void>) => void;
  start: () => Promise<void>;
  stop: () => Promise<void>;
}

export interface PushChannel extends Pick<
  NotificationTray,
  'getPermission' | 'requestPermission' | 'onOpen'
> {
  /** Starts delivery in the background for the stored session. */
  register: () => Promise<void>;
  /** Stops delivery and removes the notifications on display. */
  unregister: () => Promise<void>;
  /** Shows the notifications that the server has sent since the last poll. */
  poll: () => Promise<void>;
  /** Reports each new notification once. */
  onMessage: (listener: (payload: PushPayload) => void) => Unsubscribe;
}
