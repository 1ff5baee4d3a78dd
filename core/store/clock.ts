/** A hybrid logical clock value: time, counter and device id. Stamps compare as strings. */
export type Stamp = string;

const RADIX = 36;
const TIME_LENGTH = 9;
const COUNTER_LENGTH = 4;
const MAX_COUNTER = RADIX ** COUNTER_LENGTH - 1;

export function getStampTime(stamp: Stamp): number {
  return parseInt(stamp.slice(0, TIME_LENGTH), RADIX);
}

/** Issues stamps that exceed every stamp this device has issued or observed. */
export class HybridClock {
  private time = 0;
  private counter = 0;
  private serverOffsetMs = 0;

  constructor(
    private readonly deviceId: string,
    private readonly getTime: () => number,
  ) {}

  createStamp(): Stamp {
    const now = Math.round(this.getTime() + this.serverOffsetMs);
    if (now > this.time || this.counter === MAX_COUNTER) {
      this.time = Math.max(now, this.time + 1);
      this.counter = 0;
    } else {
      this.counter++;
    }
    return this.getLatestStamp();
  }

  observeStamp(stamp: Stamp): void {
    const time = getStampTime(stamp);
    const counter = parseInt(stamp.slice(TIME_LENGTH, TIME_LENGTH + COUNTER_LENGTH), RADIX);
    if (time > this.time || (time === this.time && counter > this.counter)) {
      this.time = time;
      this.counter = counter;
    }
  }

  /** Makes later stamps follow `serverTime` (epoch milliseconds) instead of the device's clock. */
  setServerTime(serverTime: number): void {
    this.serverOffsetMs = serverTime - this.getTime();
  }

  getLatestStamp(): Stamp {
    const time = this.time.toString(RADIX).padStart(TIME_LENGTH, '0');
    return time + this.counter.toString(RADIX).padStart(COUNTER_LENGTH, '0') + this.deviceId;
  }
}
