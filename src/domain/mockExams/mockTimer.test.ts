import { advanceMockTimer, createMockTimer } from './mockTimer';

function getRemainingMinutes(...clockTimes) {
  const timer = createMockTimer({
    id: 'mock',
    scope: 'colregs',
    startedAt: '2027-01-11T09:00:00.000Z',
  });
  return (
    clockTimes.map((time) => Date.parse(`2027-01-11T${time}Z`)).reduce(advanceMockTimer, timer)
      .remainingMs / 60_000
  );
}

it('counts down by the wall clock', () => {
  expect(getRemainingMinutes('09:05')).toBe(15);
});

it('stops at zero', () => {
  expect(getRemainingMinutes('11:00')).toBe(0);
});

it('gains no time when the clock is set back an hour', () => {
  expect(getRemainingMinutes('09:05', '08:05')).toBe(15);
});

it('keeps counting after the clock is set back', () => {
  expect(getRemainingMinutes('09:05', '08:05', '08:07')).toBe(13);
});
