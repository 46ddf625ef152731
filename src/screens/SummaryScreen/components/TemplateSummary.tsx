import { type ReactNode, useState } from 'react';

import type { TemplateId } from '@/core/templates/templateIds';
import { serializeDefinition } from '@/core/timer/serializeDefinition';
import type { RunControls } from '@/core/timer/timerSchema';
import { useSaveTimer, useTimers, useUpdateTimer } from '@/data/timerQueries';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { useRunLauncher } from '@/hooks/useRunLauncher';
import { useTimerFactory } from '@/hooks/useTimerFactory';

import { SummaryLayout } from './SummaryLayout';

/** Shows the template's stored copy if there is one. Otherwise Start stores a new copy. */
export const TemplateSummary = ({ templateId }: { templateId: TemplateId }): ReactNode => {
  const { createFromTemplate } = useTimerFactory();
  const { mutate: saveTimer } = useSaveTimer();
  const { mutate: updateTimer } = useUpdateTimer();
  const { openEditor } = useOpenEditor();
  const { startTimer } = useRunLauncher();

  const [newCopy, setNewCopy] = useState(() => createFromTemplate(templateId));
  // A copy in another language has the same `templateId` but other text.
  const storedCopy = useTimers().find(
    (timer) =>
      timer.templateId === templateId &&
      serializeDefinition(timer) === serializeDefinition(newCopy),
  );
  const timer = storedCopy ?? newCopy;

  const changeRunControls = (runControls: RunControls): void => {
    if (storedCopy) updateTimer({ timerId: storedCopy.id, changes: { runControls } });
    else setNewCopy({ ...newCopy, runControls });
  };

  const startCopy = (): Promise<void> => {
    if (!storedCopy) saveTimer(newCopy);
    return startTimer(timer);
  };

  return (
    <SummaryLayout
      timer={timer}
      onChangeRunControls={changeRunControls}
      onEdit={() =>
        openEditor({ ...createFromTemplate(templateId), runControls: timer.runControls }, 'new')
      }
      onStart={startCopy}
    />
  );
};
