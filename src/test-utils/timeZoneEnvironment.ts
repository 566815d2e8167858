import { TestEnvironment } from 'jest-environment-node';

declare global {
  /** Defined only in a test file that selects TimeZoneEnvironment. Takes an IANA name. */
  function setTimeZone(timeZone: string): void;
}

/** A test sees only a copy of `process.env`, so it cannot change the time zone by itself. */
export default class TimeZoneEnvironment extends TestEnvironment {
  private readonly initialTimeZone = process.env.TZ;

  override async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone: string) => {
      process.env.TZ = timeZone;
    };
  }

  override async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
}
