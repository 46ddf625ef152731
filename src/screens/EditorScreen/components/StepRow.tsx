import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Stack';
import { useIsNarrow } from '@/components/layout/useScaledWidth';
import { CardSegment } from '@/components/ui/CardSegment';
import { Circle } from '@/components/ui/Circle';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Step } from '@/core/timer/timerSchema';
import { formatIssue, formatStepDuration, formatStepName, joinDetails } from '@/i18n/formatTimer';
import { useStackNavigation } from '@/navigation/routes';

import { useEditorStyles } from '../styles';
import { type DraggableRowProps, RowControls } from './RowControls';

interface StepRowProps extends DraggableRowProps {
  step: Step;
  stepNumber: number;
  isInGroup: boolean;
}

export const StepRow = memo(function StepRow({
  step,
  stepNumber,
  isInGroup,
  issueCode,
  isGroupDragged,
  ...callbacks
}: StepRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useEditorStyles();
  const navigation = useStackNavigation();
  const isNarrow = useIsNarrow();

  const name = formatStepName(t, { step, stepNumber });
  const duration = formatStepDuration(step);
  const issue = issueCode && formatIssue(t, issueCode);
  useAnnouncement(issue && `${name}: ${issue}`);
  const cueSummary =
    joinDetails([
      step.isManualAdvance && t('timer.waitsForTap'),
      step.cues.length > 0 && t('units.cues', { count: step.cues.length }),
    ]) || t('timer.noCues');
  const detail = issue ?? cueSummary;
  const durationAndDetail = joinDetails([duration, detail]);

  return (
    <CardSegment
      isFirst={!isInGroup}
      isLast={!isInGroup}
      style={[isInGroup ? styles.groupBorder : styles.itemEnd, isGroupDragged && styles.dimmed]}
    >
      <Row>
        <Touchable
          aria-label={name}
          accessibilityHint={durationAndDetail}
          onPress={() => navigation.navigate('StepDetail', { stepId: step.id })}
          style={layoutStyles.flexible}
        >
          <ListRow
            leading={<Circle size={26} color={step.color} />}
            title={name}
            detail={isNarrow ? durationAndDetail : detail}
            detailTone={issue ? 'errorText' : 'mutedText'}
            trailing={
              !isNarrow && (
                <Typography variant="time" tone={issue ? 'errorText' : 'text'}>
                  {duration}
                </Typography>
              )
            }
          />
        </Touchable>
        <RowControls itemId={step.id} name={name} {...callbacks} />
      </Row>
    </CardSegment>
  );
});
