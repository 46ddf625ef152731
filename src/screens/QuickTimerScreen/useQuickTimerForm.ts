import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExclusiveAction } from '@/components/ui/useExclusiveAction';
import { quickTimerSchema, type QuickTimerValues } from '@/core/settings/settingsSchema';
import type { Timer } from '@/core/timer/timerSchema';
import { useSettings, useUpdateSettings } from '@/data/settingsQueries';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { useRunLauncher } from '@/hooks/useRunLauncher';
import { useTimerFactory } from '@/hooks/useTimerFactory';
import { formatQuickTimer } from '@/i18n/formatTimer';
import { useStackNavigation } from '@/navigation/routes';

interface QuickTimerForm {
  values: QuickTimerValues;
  timer: Timer;
  isValid: boolean;
  changeValues: (changes: Partial<QuickTimerValues>) => void;
  startQuickTimer: () => void;
  openInEditor: () => void;
}

/** Holds the values while they are edited, and stores valid ones on every way off the screen. */
export const useQuickTimerForm = (): QuickTimerForm => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { createQuickTimer, createFromDefinition } = useTimerFactory();
  const { mutate: updateSettings } = useUpdateSettings();
  const { openEditor } = useOpenEditor();
  const { startTimer } = useRunLauncher();
  const storedValues = useSettings().quickTimer;
  const [values, setValues] = useState(storedValues);

  const timer = createQuickTimer(values);
  const isValid = quickTimerSchema.safeParse(values).success;

  const storeValues = (): void => {
    if (isValid && values !== storedValues) updateSettings({ quickTimer: values });
  };

  const handleRemove = useEffectEvent(storeValues);
  useEffect(() => navigation.addListener('beforeRemove', () => handleRemove()), [navigation]);

  return {
    values,
    timer,
    isValid,
    changeValues: (changes) => setValues({ ...values, ...changes }),
    startQuickTimer: useExclusiveAction(() => {
      storeValues();
      return startTimer(timer);
    }),
    openInEditor: () => {
      storeValues();
      const name = formatQuickTimer(t, values);
      openEditor(createFromDefinition({ ...timer, name }, 'manual'), 'new');
    },
  };
};
