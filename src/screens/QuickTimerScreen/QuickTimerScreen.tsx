import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Column } from '@/components/layout/Stack';
import { DurationStepper } from '@/components/timers/DurationStepper';
import { RoundCountRow } from '@/components/timers/RoundCountRow';
import { TotalTimeCard } from '@/components/timers/TotalTimeCard';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { Circle } from '@/components/ui/Circle';
import { ControlRow } from '@/components/ui/ControlRow';
import { ListCard } from '@/components/ui/ListCard';
import { quickTimerSchema } from '@/core/settings/settingsSchema';
import { TIMER_LIMITS } from '@/core/timer/limits';
import { STEP_PRESETS } from '@/core/timer/stepPresets';
import { formatFieldIssue } from '@/i18n/formatTimer';

import { useQuickTimerForm } from './useQuickTimerForm';

const PRESET_IDS = ['prepare', 'work', 'rest'] as const;

export const QuickTimerScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { values, timer, isValid, changeValues, startQuickTimer, openInEditor } =
    useQuickTimerForm();

  return (
    <Screen
      header={<ScreenHeader title={t('quickTimer.title')} />}
      footer={
        <ButtonRow>
          <CapsuleButton
            variant="secondary"
            label={t('quickTimer.saveAsTimer')}
            disabled={!isValid}
            onPress={openInEditor}
          />
          <CapsuleButton
            icon="play"
            label={t('common.start')}
            disabled={!isValid}
            onPress={startQuickTimer}
          />
        </ButtonRow>
      }
    >
      <Column gap="md">
        <ListCard>
          {PRESET_IDS.map((presetId) => {
            const field = `${presetId}Sec` as const;
            return (
              <ControlRow
                key={presetId}
                leading={<Circle size={18} color={STEP_PRESETS[presetId].color} />}
                title={t(`presets.${presetId}`)}
                error={formatFieldIssue(t, quickTimerSchema.shape[field], values[field])}
              >
                <DurationStepper
                  label={t(`presets.${presetId}`)}
                  durationSec={values[field]}
                  maxDurationSec={TIMER_LIMITS.maxDurationSec}
                  onChange={(durationSec) => changeValues({ [field]: durationSec })}
                />
              </ControlRow>
            );
          })}
          <RoundCountRow
            roundCount={values.roundCount}
            onChange={(roundCount) => changeValues({ roundCount })}
          />
        </ListCard>
        <TotalTimeCard timer={timer} />
      </Column>
    </Screen>
  );
};
