import { EventEmitter } from 'node:events';

/** Returns a socket that never connects by itself. A test calls `emit` to deliver an event. */
export function createFakeSocket() {
  return Object.assign(new EventEmitter(), {
    connected: false,
    connect: jest.fn(),
    disconnect: jest.fn(),
  });
}
