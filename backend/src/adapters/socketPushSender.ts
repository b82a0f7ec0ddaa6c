import type { PushSender } from '../common/ports/pushSender';
import type { SocketHub } from '../common/socketHub';

/** Reaches open apps. A closed app finds the stored notification with `GET /notifications`. */
export function createSocketPushSender(sockets: SocketHub): PushSender {
  return {
    send(userId, payload) {
      sockets.emitToUser(userId, 'notification:new', payload);
      return Promise.resolve();
    },
  };
}
