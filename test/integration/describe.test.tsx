import { screen } from '@testing-library/react-native';

import { createFailure, createSuccess } from '@/core/result';

import { INTERVAL_DRAFT } from '../../dev/drafts/fixedDrafts';
import {
  advanceSeconds,
  applyChange,
  fillField,
  getControl,
  launchApp,
  tapControl,
  tapControls,
} from '../helpers/appHarness';

const FIELD_LABEL = 'What should it do?';
const FAILURE_TEXT = "Couldn't build that timer. Try rephrasing.";

const launchIntoDescribe = async (options) => {
  const services = await launchApp(options);
  await tapControl('Describe with AI');
  return services;
};

/** Taps Generate with a client that replies after 1 s, even if the request was aborted. */
const generateWithReply = async (reply) => {
  const requestDraft = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 1000, reply)));
  const services = await launchIntoDescribe({ draftClient: { requestDraft } });
  await fillField(FIELD_LABEL, '20/10 × 8');
  await tapControl('Generate');
  return { ...services, signal: requestDraft.mock.lastCall[1] };
};

it.each([
  ...['timeout', 'unreachable', 'rateLimited', 'notATimer', 'serverError', 'invalidReply'].map(
    createFailure,
  ),
  createSuccess({ items: [] }),
])('shows the error and keeps the text after %j', async (reply) => {
  await generateWithReply(reply);

  await advanceSeconds(1);

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('20/10 × 8');
});

it.each([[['Cancel']], [['Back', 'Discard']]])(
  'aborts the request after %j',
  async (controlNames) => {
    const { signal } = await generateWithReply(createSuccess(INTERVAL_DRAFT));

    await tapControls(...controlNames);

    expect(signal.aborted).toBe(true);
  },
);

it('ignores a reply that arrives after Cancel', async () => {
  await generateWithReply(createSuccess(INTERVAL_DRAFT));

  await tapControl('Cancel');
  await advanceSeconds(1);

  expect(getControl('Generate')).toBeEnabled();
  expect(screen.queryByText(FAILURE_TEXT)).toBeNull();
});

it('says so when clamping changed the draft', async () => {
  const items = [{ ...INTERVAL_DRAFT.items[0], repeat: 500 }];
  await generateWithReply(createSuccess({ ...INTERVAL_DRAFT, items }));

  await advanceSeconds(1);

  expect(screen.getByText(/changed to fit Rondo's limits/)).toBeOnTheScreen();
});

it('saves a reviewed draft with the source "ai"', async () => {
  const { keyValueStore } = await generateWithReply(createSuccess(INTERVAL_DRAFT));
  await advanceSeconds(1);

  await tapControl('Save');

  expect(keyValueStore.getValue('timers')).toMatchObject([
    { name: '40/20 intervals', source: 'ai' },
  ]);
});

it('returns from the Editor to the text', async () => {
  await generateWithReply(createSuccess(INTERVAL_DRAFT));
  await advanceSeconds(1);

  await tapControl('Back');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('20/10 × 8');
});

it('generates from a tapped example', async () => {
  await launchIntoDescribe();

  await tapControls('4-7-8 breathing, 6 times', 'Generate');
  await advanceSeconds(1);

  expect(screen.getByLabelText('Total time: 1:54')).toBeOnTheScreen();
});

it.each([
  [0, true],
  [1000, false],
  [1001, true],
])('with %i characters has Generate disabled: %s', async (length, disabled) => {
  await launchIntoDescribe();

  await fillField(FIELD_LABEL, 'x'.repeat(length));

  expect(screen.getByRole('button', { name: 'Generate', disabled })).toBeOnTheScreen();
});

it('follows connectivity while it is open', async () => {
  const { connectivity } = await launchIntoDescribe();

  await applyChange(() => connectivity.setIsOnline(false));
  expect(screen.getByText(/Needs connection/)).toBeOnTheScreen();

  await applyChange(() => connectivity.setIsOnline(true));
  expect(screen.queryByText(/Needs connection/)).toBeNull();
});

it('offers to build manually in a build without a server', async () => {
  await launchIntoDescribe({ draftClient: null });

  expect(screen.getByText('Not available in this version')).toBeOnTheScreen();
  expect(getControl('Build manually')).toBeEnabled();
});
