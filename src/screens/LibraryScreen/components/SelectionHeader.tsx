import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useAndroidBackButton } from '@/components/layout/useAndroidBackButton';
import { IconButton } from '@/components/ui/IconButton';

import type { TimerSelection } from '../hooks/useTimerSelection';

export const SelectionHeader = ({ selection }: { selection: TimerSelection }): ReactNode => {
  const { t } = useTranslation();
  useAndroidBackButton(selection.exitSelection, useIsFocused());
  return (
    <ScreenHeader
      navigationButton="close"
      onNavigate={selection.exitSelection}
      title={t('library.selectedCount', { value: selection.timers.length })}
      action={
        <IconButton
          icon="checkmark-done"
          accessibilityLabel={t('library.selectAll')}
          onPress={selection.selectAll}
        />
      }
    />
  );
};
