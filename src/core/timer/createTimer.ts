import { truncateText } from '../text';
import type { ItemDefinition, StepDefinition, TimerDefinition } from './definitionSchema';
import { TIMER_LIMITS } from './limits';
import type { RunControls, Step, Timer, TimerItem } from './timerSchema';

export type CreateId = () => string;

export interface TimerCreationContext {
  createId: CreateId;
  /** ISO 8601 date-time. */
  createdAt: string;
  runControls: RunControls;
}

export const createStep = (definition: StepDefinition, createId: CreateId): Step => ({
  ...definition,
  id: createId(),
  cues: definition.cues.map((cue) => ({ ...cue, id: createId() })),
});

/** Copies `definition`, giving it and everything inside it a new id. */
export const createItem = (definition: ItemDefinition, createId: CreateId): TimerItem =>
  definition.kind === 'step'
    ? createStep(definition, createId)
    : {
        ...definition,
        id: createId(),
        steps: definition.steps.map((step) => createStep(step, createId)),
      };

export const createTimer = (
  definition: TimerDefinition,
  source: Timer['source'],
  { createId, createdAt, runControls }: TimerCreationContext,
): Timer => ({
  id: createId(),
  name: definition.name,
  items: definition.items.map((item) => createItem(item, createId)),
  skipFinalStep: definition.skipFinalStep,
  progressMode: definition.progressMode,
  runControls,
  source,
  isFavorite: false,
  templateId: null,
  createdAt,
  updatedAt: createdAt,
  lastRunAt: null,
});

/** Copies `timer` with `nameSuffix` appended. The name is truncated so that the suffix fits. */
export const duplicateTimer = (
  timer: Timer,
  nameSuffix: string,
  context: TimerCreationContext,
): Timer => {
  const baseName = truncateText(timer.name, TIMER_LIMITS.maxNameLength - nameSuffix.length - 1);
  return createTimer({ ...timer, name: `${baseName.trimEnd()} ${nameSuffix}` }, timer.source, {
    ...context,
    runControls: timer.runControls,
  });
};
