import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Column } from '@/components/layout/Stack';
import { EditorTotalFooter } from '@/components/timers/EditorTotalFooter';
import { TimeByColor } from '@/components/timers/TimeByColor';
import { CapsuleInput } from '@/components/ui/CapsuleInput';
import { Card } from '@/components/ui/Card';
import { groupDefinitionSchema } from '@/core/timer/definitionSchema';
import { findGroup } from '@/core/timer/timerItems';
import { formatFieldIssue, listLabelledColorTimes } from '@/i18n/formatTimer';
import type { ScreenProps } from '@/navigation/routes';
import { setGroupFields } from '@/state/editorActions';
import { useEditorStore } from '@/state/editorStore';

import { RoundOptions } from './components/RoundOptions';
import { SetOptions } from './components/SetOptions';

export const GroupDetailScreen = ({ route, navigation }: ScreenProps<'GroupDetail'>): ReactNode => {
  const { t } = useTranslation();
  const group = useEditorStore(({ timer }) => findGroup(timer.items, route.params.groupId));
  if (!group) return null;

  return (
    <Screen
      header={<ScreenHeader title={t('group.title')} />}
      footer={
        <EditorTotalFooter buttonLabel={t('common.done')} onPress={() => navigation.goBack()} />
      }
    >
      <Column gap="md">
        <CapsuleInput
          label={t('group.label')}
          value={group.label}
          error={formatFieldIssue(t, groupDefinitionSchema.shape.label, group.label)}
          onChangeText={(label) => setGroupFields(group.id, { label })}
        />
        <RoundOptions group={group} />
        <SetOptions group={group} />
        <Card tab={{ icon: 'timer-outline', label: t('group.time') }}>
          <TimeByColor
            colorTimes={listLabelledColorTimes(t, { items: [group], skipFinalStep: false })}
          />
        </Card>
      </Column>
    </Screen>
  );
};
