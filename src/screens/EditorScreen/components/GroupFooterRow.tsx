import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/ui/AddButton';
import { CardSegment } from '@/components/ui/CardSegment';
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
      <AddButton
        label={t('editor.addStepToGroup')}
        onPress={() => editItems((timer, context) => addStep(timer, groupId, context))}
        style={styles.addStepRow}
      />
    </CardSegment>
  );
});
