import * as fc from 'fast-check';

import { serializeTimers } from '@/core/transfer/exportFile';
import { createFileName } from '@/core/transfer/fileName';

import { PROPERTY_OPTIONS } from '../../../helpers/arbitraries';
import { buildTimer } from '../../../helpers/builders';

it("leaves the owner's favorite mark and last use out of a shared timer", () => {
  const text = serializeTimers([
    buildTimer({ isFavorite: true, lastRunAt: '2027-01-02T00:00:00Z' }),
  ]);

  expect(JSON.parse(text).timers).toMatchObject([{ isFavorite: false, lastRunAt: null }]);
});

describe('createFileName', () => {
  it.each([
    ['Focus 25/5', 'rondo-focus-25-5.json'],
    ['../../CON', 'rondo-con.json'],
    ['Respiração 深呼吸', 'rondo-respiração-深呼吸.json'],
    ['🥊?', 'rondo.json'],
  ])('turns "%s" into %s', (title, expectedName) => {
    expect(createFileName(title, 'json')).toBe(expectedName);
  });

  it('gives a safe name for any title', () => {
    const property = fc.property(
      fc.string({ unit: 'binary', maxLength: 60, size: 'max' }),
      (title) => {
        const fileName = createFileName(title, 'json');

        expect(fileName).toMatch(/^rondo[^\s\p{C}/\\:*?"<>|%#.]*\.json$/u);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
