import type { PushPayload } from './notification';
import type { Question, QuestionMessage } from './question';
import type { SensorReading } from './station';

export interface StationReadingEvent {
  farmId: string;
  serial: string;
  reading: SensorReading;
}

/** The payload of each event that the server emits. */
export interface SocketEventPayloads {
  'station:reading': StationReadingEvent;
  'question:update': Question;
  'message:new': QuestionMessage;
  'notification:new': PushPayload;
  /** The server changed some of the user's alerts or tasks; the app pulls `GET /sync`. */
  'sync:available': { revision: number };
}

export type SocketEventName = keyof SocketEventPayloads;
