import type { Clock } from '@/services/clock/Clock';

const OFFSET_KEY = 'dev.clockOffsetMs';

export interface DevClock extends Clock {
  /** Moves the clock, which then keeps running. The offset survives a reload. */
  setTime(time: number): void;
}

export const devClock: DevClock = {
  getTime: () => Date.now() + Number(localStorage.getItem(OFFSET_KEY)),
  setTime(time) {
    localStorage.setItem(OFFSET_KEY, String(time - Date.now()));
    // The app reads the date again on returning to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
