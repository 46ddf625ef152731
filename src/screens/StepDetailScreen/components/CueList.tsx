import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { AddButton } from '@/components/ui/AddButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { LinkRow } from '@/components/ui/LinkRow';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { NEW_CUE_DEFINITION } from '@/core/editor/cueEdits';
import { isCueApplicable } from '@/core/run/cueTimeline';
import { capitalizeText } from '@/core/text';
import { TIMER_LIMITS } from '@/core/timer/limits';
import type { Cue, Step } from '@/core/timer/timerSchema';
import { formatCueIssue, formatCueName, formatCueTime } from '@/i18n/formatCue';
import { formatIssue } from '@/i18n/formatTimer';
import { useServices } from '@/services/services';
import { editStep } from '@/state/editorActions';

import { CUE_ICONS } from './cueIcons';
import { CueSheet } from './CueSheet';

const CueRow = ({
  cue,
  step,
  onPress,
}: {
  cue: Cue;
  step: Step;
  onPress: () => void;
}): ReactNode => {
  const { t } = useTranslation();
  const issue = formatCueIssue(t, cue, step.durationSec);
  const timing = isCueApplicable(cue, step)
    ? capitalizeText(formatCueTime(t, cue, step.durationSec))
    : t('cue.notApplicable');
  return (
    <LinkRow
      icon={CUE_ICONS[cue.type]}
      title={formatCueName(t, cue)}
      detail={issue ?? timing}
      detailTone={issue ? 'errorText' : 'mutedText'}
      onPress={onPress}
    />
  );
};

export const CueList = ({ step }: { step: Step }): ReactNode => {
  const { t } = useTranslation();
  const { createId } = useServices();
  const [openCueId, setOpenCueId] = useState<string | null>(null);
  const openCue = step.cues.find(({ id }) => id === openCueId);
  const isFull = step.cues.length >= TIMER_LIMITS.maxCueCount;

  const addCue = (): void => {
    const id = createId();
    editStep(step.id, ({ cues }) => cues.push({ ...NEW_CUE_DEFINITION, id }));
    setOpenCueId(id);
  };

  return (
    <Section
      title={t('step.cues')}
      action={
        <AddButton
          label={t('step.addCue')}
          disabled={isFull || openCue !== undefined}
          onPress={addCue}
        />
      }
    >
      {isFull && (
        <Typography variant="caption" tone="mutedText">
          {formatIssue(t, 'tooManyCues')}
        </Typography>
      )}
      <ListCard>
        {step.cues.map((cue) => (
          <CueRow key={cue.id} cue={cue} step={step} onPress={() => setOpenCueId(cue.id)} />
        ))}
        {step.cues.length === 0 && (
          <ListRow
            leading={<IconCircle icon="notifications-outline" />}
            title={t('timer.noCues')}
            detail={t('step.noCuesMessage')}
          />
        )}
      </ListCard>
      {openCue && <CueSheet cue={openCue} step={step} onClose={() => setOpenCueId(null)} />}
    </Section>
  );
};
