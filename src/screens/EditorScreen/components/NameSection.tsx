import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CapsuleInput } from '@/components/ui/CapsuleInput';
import { Notice } from '@/components/ui/Notice';
import { timerDefinitionSchema } from '@/core/timer/definitionSchema';
import { formatFieldIssue } from '@/i18n/formatTimer';
import { setTimerFields } from '@/state/editorActions';
import { useEditorStore } from '@/state/editorStore';

import { useEditorStyles } from '../styles';

export const NameSection = memo(function NameSection(): ReactNode {
  const { t } = useTranslation();
  const styles = useEditorStyles();
  const name = useEditorStore(({ timer }) => timer.name);
  const origin = useEditorStore((state) => state.origin);
  const hasAttemptedSave = useEditorStore((state) => state.hasAttemptedSave);
  const shouldValidate = hasAttemptedSave || name.trim() !== '';

  return (
    <View style={styles.listSection}>
      {(origin === 'draft' || origin === 'adjustedDraft') && (
        <Notice
          variant="accent"
          icon="sparkles"
          title={t('editor.reviewTitle')}
          message={t(origin === 'draft' ? 'editor.reviewMessage' : 'editor.reviewAdjustedMessage')}
        />
      )}
      <CapsuleInput
        label={t('editor.name')}
        value={name}
        error={
          shouldValidate ? formatFieldIssue(t, timerDefinitionSchema.shape.name, name) : undefined
        }
        onChangeText={(text) => setTimerFields({ name: text })}
      />
    </View>
  );
});
