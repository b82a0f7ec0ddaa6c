import type { Clock } from '@ritumitra/backend';

export class ManualClock implements Clock {
  private currentTime: Date;

  constructor(startTime: string | Date) {
    this.currentTime = new Date(startTime);
  }

  now(): Date {
    return this.currentTime;
  }

  setTime(time: string | Date): void {
    this.currentTime = new Date(time);
  }

  advanceTime(durationMs: number): void {
    this.currentTime = new Date(this.currentTime.getTime() + durationMs);
  }
}
