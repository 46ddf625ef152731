import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Column } from '@/components/layout/Stack';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { CapsuleInput } from '@/components/ui/CapsuleInput';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { deleteItem, setManualAdvance } from '@/core/editor/itemEdits';
import { stepDefinitionSchema } from '@/core/timer/definitionSchema';
import { findStep } from '@/core/timer/timerItems';
import { formatFieldIssue } from '@/i18n/formatTimer';
import type { ScreenProps } from '@/navigation/routes';
import { editStep, setStepFields } from '@/state/editorActions';
import { editTimer, useEditorStore } from '@/state/editorStore';

import { ColorSection } from './components/ColorSection';
import { CueList } from './components/CueList';
import { DurationPicker } from './components/DurationPicker';
import { PresetChips } from './components/PresetChips';

/** Each change goes straight to the Editor's unsaved timer, so Done and Back both keep it. */
export const StepDetailScreen = ({ route, navigation }: ScreenProps<'StepDetail'>): ReactNode => {
  const { t } = useTranslation();
  const { stepId } = route.params;
  const step = useEditorStore(({ timer }) => findStep(timer.items, stepId));
  if (!step) return null;

  const deleteStep = (): void => {
    navigation.goBack();
    editTimer((timer) => deleteItem(timer, stepId));
  };

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('editor.step')}
          action={
            <IconButton
              icon="trash-outline"
              iconSize={22}
              accessibilityLabel={t('step.delete')}
              onPress={deleteStep}
            />
          }
        />
      }
      footer={<CapsuleButton label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <Column gap="md">
        <CapsuleInput
          label={t('step.label')}
          value={step.label}
          error={formatFieldIssue(t, stepDefinitionSchema.shape.label, step.label)}
          onChangeText={(label) => setStepFields(stepId, { label })}
        />
        <PresetChips stepId={stepId} />
        <DurationPicker step={step} />
        <ListCard>
          <SwitchRow
            title={t('step.manualAdvance')}
            detail={t(step.isManualAdvance ? 'step.manualAdvanceOnHint' : 'step.manualAdvanceHint')}
            isOn={step.isManualAdvance}
            onChange={(isOn) => editStep(stepId, (draft) => setManualAdvance(draft, isOn))}
          />
        </ListCard>
      </Column>
      <ColorSection stepId={stepId} stepColor={step.color} />
      <CueList step={step} />
    </Screen>
  );
};
