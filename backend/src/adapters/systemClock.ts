import type { Clock } from '../common/ports/clock';

export const systemClock: Clock = { now: () => new Date() };
