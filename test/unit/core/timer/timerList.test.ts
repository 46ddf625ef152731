import { searchTimers, sortTimers } from '@/core/timer/timerList';

import { buildIntervalTimer, buildTimer } from '../../../helpers/builders';

const listNames = (timers) => timers.map(({ name }) => name);

describe('sortTimers', () => {
  it('puts favorites first', () => {
    const timers = [
      buildTimer({ name: 'Recent', lastRunAt: '2027-01-08T00:00:00Z' }),
      buildTimer({ name: 'Favorite', isFavorite: true }),
    ];

    expect(listNames(sortTimers(timers))).toEqual(['Favorite', 'Recent']);
  });

  it('sorts by the later of lastRunAt and createdAt', () => {
    const timers = [
      buildTimer({ name: 'Run on the 3rd', lastRunAt: '2027-01-03T00:00:00Z' }),
      buildTimer({ name: 'Created on the 5th', createdAt: '2027-01-05T00:00:00Z' }),
      buildTimer({ name: 'Run on the 7th', lastRunAt: '2027-01-07T00:00:00Z' }),
    ];

    expect(listNames(sortTimers(timers))).toEqual([
      'Run on the 7th',
      'Created on the 5th',
      'Run on the 3rd',
    ]);
  });
});

describe('searchTimers', () => {
  const timers = [buildTimer({ name: 'Respiração' }), buildIntervalTimer()];

  it('ignores case and accents', () => {
    expect(listNames(searchTimers(timers, 'RESPIRACAO'))).toEqual(['Respiração']);
  });

  it('matches the label of a step inside a group', () => {
    expect(listNames(searchTimers(timers, 'rest'))).toEqual(['Intervals']);
  });

  it('treats pattern characters as text', () => {
    expect(searchTimers(timers, '.*')).toEqual([]);
  });
});
