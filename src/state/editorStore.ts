import { produce } from 'immer';
import { create } from 'zustand';

import { hasGroup, isWithinItemLimit } from '@/core/timer/timerItems';
import type { Timer } from '@/core/timer/timerSchema';

const MAX_UNDO_COUNT = 100;

/** `adjustedDraft` is an AI draft that clamping changed. */
export type EditorOrigin = 'stored' | 'new' | 'draft' | 'adjustedDraft';

/** The Editor's unsaved work. Only Save writes it to storage. */
export interface EditorState {
  timer: Timer;
  initialTimer: Timer;
  origin: EditorOrigin;
  undoStack: Timer[];
  lastMergeKey: string | undefined;
  hasAttemptedSave: boolean;
}

const useNullableEditorStore = create<EditorState | null>(() => null);

const requireState = (state: EditorState | null): EditorState => {
  if (!state) throw new Error('The editor store is empty: call loadEditorTimer first');
  return state;
};

export const useEditorStore = <Selection>(
  selectValue: (state: EditorState) => Selection,
): Selection => useNullableEditorStore((state) => selectValue(requireState(state)));

export const getEditorState = (): EditorState => requireState(useNullableEditorStore.getState());

export const hasUnsavedEdits = ({ timer, initialTimer }: EditorState): boolean =>
  timer !== initialTimer &&
  (timer.name !== initialTimer.name || JSON.stringify(timer) !== JSON.stringify(initialTimer));

export const loadEditorTimer = (timer: Timer, origin: EditorOrigin): void => {
  useNullableEditorStore.setState({
    timer,
    initialTimer: timer,
    origin,
    undoStack: [],
    lastMergeKey: undefined,
    hasAttemptedSave: false,
  });
};

/** Progress can count rounds only while there is a group. */
const normalizeProgressMode = (timer: Timer): Timer =>
  timer.progressMode === 'rounds' && !hasGroup(timer.items)
    ? { ...timer, progressMode: 'steps' }
    : timer;

/**
 * Applies `mutateTimer` to an Immer draft as one undoable edit. Consecutive edits with the same
 * `mergeKey`, such as keystrokes in one field, undo together. Returns `false`, and changes
 * nothing, if the edit would exceed the item limit.
 */
export const editTimer = (mutateTimer: (timer: Timer) => void, mergeKey?: string): boolean => {
  const { timer, undoStack, lastMergeKey } = getEditorState();
  const editedTimer = normalizeProgressMode(produce(timer, mutateTimer));
  if (!isWithinItemLimit(editedTimer.items)) return false;
  if (editedTimer === timer) return true;

  const isMerged = mergeKey !== undefined && mergeKey === lastMergeKey;
  useNullableEditorStore.setState({
    timer: editedTimer,
    undoStack: isMerged ? undoStack : [...undoStack, timer].slice(-MAX_UNDO_COUNT),
    lastMergeKey: mergeKey,
  });
  return true;
};

export const undoEdit = (): void => {
  const { undoStack } = getEditorState();
  const timer = undoStack.at(-1);
  if (!timer) return;
  useNullableEditorStore.setState({
    timer,
    undoStack: undoStack.slice(0, -1),
    lastMergeKey: undefined,
  });
};

export const markSaveAttempted = (): void => {
  useNullableEditorStore.setState({ hasAttemptedSave: true });
};
