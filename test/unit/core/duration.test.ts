import { formatDuration, getAdjacentDuration } from '@/core/duration';

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [90, '1:30'],
    [3599, '59:59'],
    [3600, '1:00:00'],
    [86_400, '24:00:00'],
  ])('formats %i s as %s', (durationSec, expected) => {
    expect(formatDuration(durationSec)).toBe(expected);
  });

  it('rounds a fraction up', () => {
    expect(formatDuration(59.01)).toBe('1:00');
  });
});

describe('getAdjacentDuration', () => {
  it.each([
    [7, 1, 8],
    [10, -1, 9],
    [40, 1, 45],
    [42, -1, 40],
    [120, 1, 135],
    [1500, 1, 1560],
  ])('steps from %i s in direction %i to %i s', (durationSec, direction, expected) => {
    expect(getAdjacentDuration(durationSec, direction)).toBe(expected);
  });
});
