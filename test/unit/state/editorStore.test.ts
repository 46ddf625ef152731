import * as fc from 'fast-check';

import {
  addGroup,
  addStep,
  deleteItem,
  duplicateItem,
  ungroupSteps,
  wrapInGroup,
} from '@/core/editor/itemEdits';
import { listItemRows } from '@/core/timer/itemRows';
import { listGroups, listSteps } from '@/core/timer/timerItems';
import { en } from '@/i18n/locales/en';
import { moveEditorRow, setTimerFields } from '@/state/editorActions';
import {
  editTimer,
  getEditorState,
  hasUnsavedEdits,
  loadEditorTimer,
  undoEdit,
} from '@/state/editorStore';

import { PROPERTY_OPTIONS, timerArbitrary } from '../../helpers/arbitraries';
import { buildTimer, createTestId } from '../../helpers/builders';

const CONTEXT = { createId: createTestId, presetLabels: en.presets };

const OPERATIONS = {
  addStep: () => editTimer((timer) => addStep(timer, null, CONTEXT)),
  addStepToGroup: (itemId) => editTimer((timer) => addStep(timer, itemId, CONTEXT)),
  addGroup: () => editTimer((timer) => addGroup(timer, CONTEXT)),
  deleteItem: (itemId) => editTimer((timer) => deleteItem(timer, itemId)),
  duplicateItem: (itemId) => editTimer((timer) => duplicateItem(timer, itemId, CONTEXT)),
  wrapInGroup: (itemId) => editTimer((timer) => wrapInGroup(timer, itemId, CONTEXT)),
  ungroupSteps: (itemId) => editTimer((timer) => ungroupSteps(timer, itemId)),
  moveRow: (_itemId, fromIndex, toIndex) => moveEditorRow(fromIndex, toIndex),
};

const operationsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(), fc.nat()),
  { maxLength: 30, size: 'max' },
);

/** Applies `operations` and returns each distinct version of the timer, oldest first. */
const listVersions = (timer, operations) => {
  loadEditorTimer(timer, 'stored');
  const versions = new Set([timer]);
  for (const [name, fromNumber, toNumber] of operations) {
    const rows = listItemRows(getEditorState().timer.items);
    const fromIndex = fromNumber % rows.length;
    OPERATIONS[name](rows[fromIndex]?.key, fromIndex, toNumber % rows.length);
    versions.add(getEditorState().timer);
  }
  return [...versions];
};

const assertForAnyVersions = (assertVersions) =>
  fc.assert(
    fc.property(timerArbitrary, operationsArbitrary, (timer, operations) =>
      assertVersions(listVersions(timer, operations)),
    ),
    PROPERTY_OPTIONS,
  );

describe('after any sequence of operations', () => {
  it('ids stay unique', () => {
    assertForAnyVersions((versions) => {
      for (const { items } of versions) {
        const steps = listSteps(items);
        const ids = [...listGroups(items), ...steps, ...steps.flatMap(({ cues }) => cues)].map(
          ({ id }) => id,
        );
        expect(new Set(ids).size).toBe(ids.length);
      }
    });
  });

  it('groups never nest', () => {
    assertForAnyVersions((versions) => {
      const children = versions.flatMap(({ items }) => listSteps(items));
      expect(children.filter(({ kind }) => kind !== 'step')).toEqual([]);
    });
  });

  it('Undo restores each earlier version', () => {
    assertForAnyVersions((versions) => {
      for (const version of versions.reverse()) {
        expect(getEditorState().timer).toBe(version);
        undoEdit();
      }
    });
  });
});

it('undoes consecutive keystrokes in one field together', () => {
  loadEditorTimer(buildTimer({ name: '' }), 'new');
  setTimerFields({ name: 'A' });
  setTimerFields({ name: 'Ab' });

  undoEdit();

  expect(getEditorState().timer.name).toBe('');
});

it('has no unsaved edits after a change is reverted by hand', () => {
  loadEditorTimer(buildTimer(), 'stored');

  setTimerFields({ skipFinalStep: true });
  setTimerFields({ skipFinalStep: false });

  expect(hasUnsavedEdits(getEditorState())).toBe(false);
});
