import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Column, Row } from './Stack';
import { useAndroidBackButton } from './useAndroidBackButton';
import { CapsuleInput } from '../ui/CapsuleInput';
import { IconButton } from '../ui/IconButton';

interface SearchHeaderProps {
  label: string;
  placeholder: string;
  query: string;
  /** Receives `null` when the user closes the search. */
  onChangeQuery: (query: string | null) => void;
}

export const SearchHeader = ({
  query,
  onChangeQuery,
  ...inputProps
}: SearchHeaderProps): ReactNode => {
  const { t } = useTranslation();
  const closeSearch = (): void => onChangeQuery(null);
  useAndroidBackButton(closeSearch, useIsFocused());
  return (
    <Row gap="xs" style={styles.header}>
      <Column isFlexible>
        <CapsuleInput
          icon="search"
          value={query}
          onChangeText={onChangeQuery}
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          {...inputProps}
        />
      </Column>
      <IconButton icon="close" accessibilityLabel={t('common.closeSearch')} onPress={closeSearch} />
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.xs },
});
