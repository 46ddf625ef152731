import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { layoutStyles } from '@/components/layout/layoutStyles';
import { Column, Row } from '@/components/layout/Stack';
import { CardSegment } from '@/components/ui/CardSegment';
import { CornerTab } from '@/components/ui/CornerTab';
import { FieldError } from '@/components/ui/FieldError';
import type { StepDirection } from '@/components/ui/StepperButton';
import { StepperFrame } from '@/components/ui/StepperFrame';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { clampNumber } from '@/core/math';
import { TIMER_LIMITS } from '@/core/timer/limits';
import { findStepSkippedByGroup } from '@/core/timer/skipRules';
import type { RepeatGroup } from '@/core/timer/timerSchema';
import { formatGroupName, formatGroupSets, formatIssue, joinDetails } from '@/i18n/formatTimer';
import { useStackNavigation } from '@/navigation/routes';
import { setGroupFields } from '@/state/editorActions';

import { useEditorStyles } from '../styles';
import { type DraggableRowProps, RowControls } from './RowControls';

export const GroupHeaderRow = memo(function GroupHeaderRow({
  group,
  issueCode,
  isGroupDragged,
  ...callbacks
}: DraggableRowProps & { group: RepeatGroup }): ReactNode {
  const { t } = useTranslation();
  const styles = useEditorStyles();
  const navigation = useStackNavigation();
  const name = formatGroupName(t, group);
  const optionSummary = joinDetails([
    formatGroupSets(t, group),
    findStepSkippedByGroup(group) && t('group.skipsFinalStep'),
  ]);

  const openOptions = (): void => navigation.navigate('GroupDetail', { groupId: group.id });
  const stepRepeatCount = (direction: StepDirection): void =>
    setGroupFields(group.id, {
      repeat: clampNumber(group.repeat + direction, 1, TIMER_LIMITS.maxRepeatCount),
    });

  return (
    <CardSegment isFirst isLast={isGroupDragged} style={styles.groupBorder}>
      <Row style={layoutStyles.wrappingRow}>
        <Touchable
          aria-label={name}
          accessibilityHint={t('group.title')}
          onPress={openOptions}
          style={styles.groupTab}
        >
          <CornerTab icon="repeat" label={name} />
        </Touchable>
        <Row style={styles.groupControls}>
          <StepperFrame valueName={t('group.rounds')} onStep={stepRepeatCount}>
            <Touchable
              aria-label={t('units.rounds', { count: group.repeat })}
              accessibilityHint={t('group.title')}
              onPress={openOptions}
              style={layoutStyles.centered}
            >
              <Typography variant="button">× {group.repeat}</Typography>
            </Touchable>
          </StepperFrame>
          <RowControls itemId={group.id} name={name} {...callbacks} />
        </Row>
      </Row>
      {(optionSummary !== '' || issueCode) && (
        <Column style={styles.groupDetails}>
          {optionSummary !== '' && (
            <Typography variant="caption" tone="mutedText">
              {optionSummary}
            </Typography>
          )}
          <FieldError message={issueCode && formatIssue(t, issueCode)} />
        </Column>
      )}
    </CardSegment>
  );
});
