/** A clock that runs with `getBaseTime` and can be moved ahead or back. */
export function createFakeClock(getBaseTime: () => number = Date.now) {
  let offsetMs = 0;
  return {
    getNow: () => new Date(getBaseTime() + offsetMs),
    advanceTime(durationMs: number) {
      offsetMs += durationMs;
    },
    resetTime() {
      offsetMs = 0;
    },
  };
}
