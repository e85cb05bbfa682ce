export type TestClock = ReturnType<typeof createTestClock>;

export function createTestClock(startTime = Date.UTC(2027, 2, 15, 12)) {
  let currentTime = startTime;
  return {
    now: () => currentTime,
    advanceBy(durationMs: number) {
      currentTime += durationMs;
    },
  };
}
