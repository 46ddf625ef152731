import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { formatIssue } from '@/i18n/formatTimer';
import { useEditorStore } from '@/state/editorStore';

import { useEditorStyles } from '../styles';

export const EmptyItemList = (): ReactNode => {
  const { t } = useTranslation();
  const hasAttemptedSave = useEditorStore((state) => state.hasAttemptedSave);
  return (
    <View style={useEditorStyles().listSection}>
      <Notice
        variant={hasAttemptedSave ? 'error' : 'neutral'}
        icon="layers-outline"
        title={hasAttemptedSave ? formatIssue(t, 'noSteps') : t('editor.emptyTitle')}
        message={t('editor.emptyMessage')}
      />
    </View>
  );
};
