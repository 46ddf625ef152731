import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Sheet } from '@/components/modals/Sheet';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { FieldError } from '@/components/ui/FieldError';
import { convertCue } from '@/core/editor/cueEdits';
import type { Cue, Step } from '@/core/timer/timerSchema';
import { formatCueIssue } from '@/i18n/formatCue';
import { editStep, setCueFields } from '@/state/editorActions';

import { CueSetting } from './CueSetting';
import { CueTiming } from './CueTiming';
import { CueTypePicker } from './CueTypePicker';

interface CueSheetProps {
  cue: Cue;
  step: Step;
  onClose: () => void;
}

export const CueSheet = ({ cue, step, onClose }: CueSheetProps): ReactNode => {
  const { t } = useTranslation();
  // Above the keyboard, a small phone has room for only the focused section and the buttons.
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const [focusedSection, setFocusedSection] = useState<'setting' | 'timing' | null>(null);
  const typingSection = isKeyboardVisible ? focusedSection : null;

  const changeCue = (changes: Partial<Cue>): void => setCueFields(step.id, cue.id, changes);

  const closeSheet = (): void => {
    Keyboard.dismiss();
    onClose();
  };

  const removeCue = (): void => {
    closeSheet();
    editStep(step.id, (draft) => {
      draft.cues = draft.cues.filter(({ id }) => id !== cue.id);
    });
  };

  return (
    <Sheet title={t('cue.title')} onClose={closeSheet}>
      {typingSection === null && (
        <CueTypePicker
          selectedType={cue.type}
          onChange={(type) => changeCue(convertCue(cue, type, step))}
        />
      )}
      {typingSection !== 'timing' && (
        <CueSetting cue={cue} onChange={changeCue} onFocus={() => setFocusedSection('setting')} />
      )}
      {typingSection !== 'setting' && (
        <CueTiming
          cue={cue}
          step={step}
          onChange={changeCue}
          onFocus={() => setFocusedSection('timing')}
        />
      )}
      <FieldError message={formatCueIssue(t, cue, step.durationSec)} />
      <ButtonRow>
        <CapsuleButton variant="secondaryDanger" label={t('cue.remove')} onPress={removeCue} />
        <CapsuleButton label={t('common.done')} onPress={closeSheet} />
      </ButtonRow>
    </Sheet>
  );
};
