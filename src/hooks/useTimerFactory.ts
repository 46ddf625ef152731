import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuickTimerValues } from '@/core/settings/settingsSchema';
import { defineTemplate } from '@/core/templates/templateDefinitions';
import type { TemplateId } from '@/core/templates/templateIds';
import { createTimer, duplicateTimer, type TimerCreationContext } from '@/core/timer/createTimer';
import type { TimerDefinition } from '@/core/timer/definitionSchema';
import { defineQuickTimer, QUICK_TIMER_ID } from '@/core/timer/quickTimer';
import type { Timer } from '@/core/timer/timerSchema';
import { useSettings } from '@/data/settingsQueries';
import { getPresetLabels } from '@/i18n/formatTimer';
import { getIsoDateTime } from '@/services/clock';
import { useServices } from '@/services/services';

/** Creates unsaved timers with new ids, the default run controls and translated text. */
export interface TimerFactory {
  createFromDefinition: (definition: TimerDefinition, source: Timer['source']) => Timer;
  createFromTemplate: (templateId: TemplateId) => Timer;
  createDuplicate: (timer: Timer) => Timer;
  createQuickTimer: (values: QuickTimerValues) => Timer;
}

export const useTimerFactory = (): TimerFactory => {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const { defaultRunControls } = useSettings();

  return useMemo(() => {
    const getContext = (): TimerCreationContext => ({
      createId,
      createdAt: getIsoDateTime(clock),
      runControls: defaultRunControls,
    });
    const labels = { ...getPresetLabels(t), ...t('templates.labels', { returnObjects: true }) };

    return {
      createFromDefinition: (definition, source) => createTimer(definition, source, getContext()),
      createFromTemplate: (templateId) => {
        const definition = defineTemplate(templateId, t(`templates.names.${templateId}`), labels);
        return { ...createTimer(definition, 'template', getContext()), templateId };
      },
      createDuplicate: (timer) => duplicateTimer(timer, t('timer.copySuffix'), getContext()),
      createQuickTimer: (values) => {
        const definition = defineQuickTimer(values, t('quickTimer.title'), labels);
        return { ...createTimer(definition, 'manual', getContext()), id: QUICK_TIMER_ID };
      },
    };
  }, [clock, createId, defaultRunControls, t]);
};
