import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { layoutStyles } from '@/components/layout/layoutStyles';
import { CardSegment } from '@/components/ui/CardSegment';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { addStep } from '@/core/editor/itemEdits';

import { useItemEdit } from '../hooks/useItemEdit';
import { useEditorStyles } from '../styles';

interface GroupFooterRowProps {
  groupId: string;
  isGroupDragged: boolean;
}

export const GroupFooterRow = memo(function GroupFooterRow({
  groupId,
  isGroupDragged,
}: GroupFooterRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useEditorStyles();
  const editItems = useItemEdit();
  return (
    <CardSegment
      isFirst={false}
      isLast
      style={[styles.groupBorder, styles.itemEnd, isGroupDragged && styles.dimmed]}
    >
      <Touchable
        aria-label={t('editor.addStepToGroup')}
        onPress={() => editItems((timer, context) => addStep(timer, groupId, context))}
        style={styles.addStepRow}
      >
        <Icon name="add" size={22} tone="accentText" />
        <Typography variant="bodyStrong" tone="accentText" style={layoutStyles.shrinkable}>
          {t('editor.addStepToGroup')}
        </Typography>
      </Touchable>
    </CardSegment>
  );
});
