import { RateLimiter } from './rateLimiter';

function createExhaustedLimiter() {
  const clock = { time: 15_000, now: () => clock.time };
  const limiter = new RateLimiter(clock);
  limiter.countCall('first', 2);
  limiter.countCall('first', 2);
  return { clock, limiter };
}

test('refuses the call above the limit, with the seconds left in the window', () => {
  const { limiter } = createExhaustedLimiter();

  expect(() => limiter.countCall('first', 2)).toThrow(
    expect.objectContaining({ code: 'rate_limited', details: { retryAfterS: 45 } }),
  );
});

test('counts each key separately', () => {
  const { limiter } = createExhaustedLimiter();

  expect(() => limiter.countCall('second', 2)).not.toThrow();
});

test('admits calls again in the next minute', () => {
  const { clock, limiter } = createExhaustedLimiter();
  clock.time = 60_000;

  expect(() => limiter.countCall('first', 2)).not.toThrow();
});
