import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import type { RepeatGroup } from '@/core/timer/timerSchema';
import { formatGroupName, formatGroupSets } from '@/i18n/formatTimer';

export const GroupSummaryRow = ({ group }: { group: RepeatGroup }): ReactNode => {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconCircle icon="repeat" size={26} isAccented />}
      title={formatGroupName(t, group)}
      detail={formatGroupSets(t, group)}
      trailing={
        <Typography variant="time" tone="accentText">
          × {group.repeat}
        </Typography>
      }
    />
  );
};
