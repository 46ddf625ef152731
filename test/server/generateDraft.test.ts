import { createFailure, createSuccess } from '@/core/result';
import { defineGroup, defineSoundCue, defineStep } from '@/core/timer/definitionFactories';

import { generateDraft } from '../../server/src/draft/generateDraft';
import {
  buildCompletion,
  buildDefinition,
  createFakeLanguageModel,
} from '../fakes/fakeLanguageModel';

const NON_JSON_COMPLETION = createSuccess('Here is your timer');
const WORK_STEP = defineStep('Work', 40, '#D92D3A');
const LATE_CUE_STEP = { ...WORK_STEP, cues: [defineSoundCue('bell', 'start', 41)] };

const requestDraft = (model) => generateDraft(model, '2 x 40/20', new AbortController().signal);
const getMessages = (model, callIndex) => model.requestCompletion.mock.calls[callIndex][0];

describe('generateDraft', () => {
  it('sends the description as the whole user message', async () => {
    const model = createFakeLanguageModel();
    await requestDraft(model);
    expect(getMessages(model, 0)).toEqual([
      { role: 'system', content: expect.not.stringContaining('2 x 40/20') },
      { role: 'user', content: '2 x 40/20' },
    ]);
  });

  it('calls the model once if its reply is valid', async () => {
    const model = createFakeLanguageModel();
    await requestDraft(model);
    expect(model.requestCompletion).toHaveBeenCalledTimes(1);
  });

  it('removes ids and unknown fields from the timer', async () => {
    const model = createFakeLanguageModel(buildCompletion(buildDefinition({ id: '1', note: 'x' })));
    expect((await requestDraft(model)).value).toEqual(buildDefinition());
  });

  it('returns the timer of the repair attempt', async () => {
    const repairedTimer = buildDefinition({ name: 'Repaired' });
    const model = createFakeLanguageModel(NON_JSON_COMPLETION, buildCompletion(repairedTimer));
    expect((await requestDraft(model)).value.name).toBe('Repaired');
  });

  it.each([
    ['timer.items.0.repeat: repeatOutOfRange', [defineGroup(100, [WORK_STEP])]],
    ['timer.items.0.cues.0: cueOutsideStep', [LATE_CUE_STEP]],
    ['timer.items: noSteps', []],
    [
      'timer.items.0.steps.0.durationSec: Invalid input: expected number, received string',
      [defineGroup(2, [{ ...WORK_STEP, durationSec: '40 s' }])],
    ],
  ])('feeds back "%s"', async (expectedIssue, items) => {
    const model = createFakeLanguageModel(buildCompletion(buildDefinition({ items })));
    await requestDraft(model);
    expect(getMessages(model, 1).at(-1).content).toContain(expectedIssue);
  });

  it('feeds back at most 20 issues', async () => {
    const items = Array(50).fill(LATE_CUE_STEP);
    const model = createFakeLanguageModel(buildCompletion(buildDefinition({ items })));
    await requestDraft(model);
    expect(
      getMessages(model, 1)
        .at(-1)
        .content.match(/cueOutsideStep/g),
    ).toHaveLength(20);
  });

  it('fails after one unsuccessful repair attempt', async () => {
    const model = createFakeLanguageModel(NON_JSON_COMPLETION, NON_JSON_COMPLETION);
    expect((await requestDraft(model)).error).toEqual({
      code: 'modelFailed',
      cause: 'invalidTimer',
    });
  });

  it('leaves a cross-field violation in the second reply for the app to clamp', async () => {
    const completion = buildCompletion(buildDefinition({ items: [LATE_CUE_STEP] }));
    const draft = await requestDraft(createFakeLanguageModel(completion, completion));
    expect(draft.value.items[0].cues[0].offsetSec).toBe(41);
  });

  it('fails if the second reply has no step', async () => {
    const completion = buildCompletion(buildDefinition({ items: [] }));
    const draft = await requestDraft(createFakeLanguageModel(completion, completion));
    expect(draft.error.code).toBe('modelFailed');
  });

  it('does not retry a failed model call', async () => {
    const model = createFakeLanguageModel(createFailure({ code: 'modelFailed' }));
    await requestDraft(model);
    expect(model.requestCompletion).toHaveBeenCalledTimes(1);
  });
});
