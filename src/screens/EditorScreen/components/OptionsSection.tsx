import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { ControlRow } from '@/components/ui/ControlRow';
import { ListCard } from '@/components/ui/ListCard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { addGroup, addStep } from '@/core/editor/itemEdits';
import { PROGRESS_MODES } from '@/core/timer/definitionSchema';
import { findStepSkippedByTimer } from '@/core/timer/skipRules';
import { hasGroup } from '@/core/timer/timerItems';
import { formatIssue, formatSkippedStep } from '@/i18n/formatTimer';
import { setTimerFields } from '@/state/editorActions';
import { useEditorStore } from '@/state/editorStore';

import { useItemEdit } from '../hooks/useItemEdit';
import { useEditorStyles } from '../styles';

const SkipFinalStepSwitch = (): ReactNode => {
  const { t } = useTranslation();
  const items = useEditorStore(({ timer }) => timer.items);
  const skipFinalStep = useEditorStore(({ timer }) => timer.skipFinalStep);
  const skippedStep = findStepSkippedByTimer({ items, skipFinalStep });
  const effect = skippedStep ? formatSkippedStep(t, items, skippedStep) : t('editor.skipsNothing');
  return (
    <SwitchRow
      title={t('editor.skipFinalStep')}
      detail={skipFinalStep ? effect : undefined}
      isOn={skipFinalStep}
      onChange={(isOn) => setTimerFields({ skipFinalStep: isOn })}
    />
  );
};

const ProgressModeControl = (): ReactNode => {
  const { t } = useTranslation();
  const canCountRounds = useEditorStore(({ timer }) => hasGroup(timer.items));
  const progressMode = useEditorStore(({ timer }) => timer.progressMode);
  return (
    <ControlRow
      title={t('editor.progressMode')}
      hint={canCountRounds ? undefined : formatIssue(t, 'roundsWithoutGroup')}
    >
      <SegmentedControl
        label={t('editor.progressMode')}
        values={PROGRESS_MODES}
        selectedValue={progressMode}
        disabledValue={canCountRounds ? undefined : 'rounds'}
        formatValue={(mode) => t(`editor.progressModes.${mode}`)}
        onChange={(mode) => setTimerFields({ progressMode: mode })}
      />
    </ControlRow>
  );
};

export const OptionsSection = memo(function OptionsSection(): ReactNode {
  const { t } = useTranslation();
  const editItems = useItemEdit();
  return (
    <View style={useEditorStyles().listSection}>
      <ButtonRow>
        <CapsuleButton
          variant="secondary"
          icon="add"
          label={t('editor.step')}
          aria-label={t('editor.addStep')}
          onPress={() => editItems((timer, context) => addStep(timer, null, context))}
        />
        <CapsuleButton
          variant="secondary"
          icon="repeat"
          label={t('editor.repeatGroup')}
          aria-label={t('editor.addGroup')}
          onPress={() => editItems(addGroup)}
        />
      </ButtonRow>
      <ListCard>
        <SkipFinalStepSwitch />
        <ProgressModeControl />
      </ListCard>
    </View>
  );
});
