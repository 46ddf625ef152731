import { formatStepDuration } from '@/i18n/formatTimer';

import { fillField, launchIntoEditor, tapControl } from '../helpers/appHarness';
import { buildIntervalTimer } from '../helpers/builders';
import { listFirstArguments } from '../helpers/mockCalls';

// A step row calls formatStepDuration once for each render.
jest.mock('@/i18n/formatTimer', () => {
  const actualModule = jest.requireActual('@/i18n/formatTimer');
  return { ...actualModule, formatStepDuration: jest.fn(actualModule.formatStepDuration) };
});

const listRowsRenderedByTyping = async (fieldLabel) => {
  await fillField(fieldLabel, 'R');
  formatStepDuration.mockClear();
  await fillField(fieldLabel, 'Ru');
  return listFirstArguments(formatStepDuration).map(({ label }) => label);
};

it('renders no row for a keystroke in the name', async () => {
  await launchIntoEditor(buildIntervalTimer());

  expect(await listRowsRenderedByTyping('Timer name')).toEqual([]);
});

it("renders only its own row for a keystroke in a step's label", async () => {
  await launchIntoEditor(buildIntervalTimer());
  await tapControl('Work');

  expect(await listRowsRenderedByTyping('Step label')).toEqual(['Ru']);
});
