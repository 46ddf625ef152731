import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface LinkRowProps extends Omit<ListRowProps, 'leading' | 'trailing'> {
  icon?: IconName;
  onPress: () => void;
}

/** A row that opens something else. */
export const LinkRow = ({ icon, onPress, ...rowProps }: LinkRowProps): ReactNode => (
  <Touchable
    aria-label={rowProps.title}
    accessibilityHint={rowProps.detail}
    onPress={onPress}
    style={icon && styles.rowWithIcon}
  >
    <ListRow
      titleVariant={icon ? 'bodyStrong' : 'body'}
      leading={icon && <IconCircle icon={icon} />}
      trailing={<Icon name="chevron-forward" size={18} tone="mutedText" />}
      {...rowProps}
    />
  </Touchable>
);

const styles = StyleSheet.create({
  rowWithIcon: { paddingVertical: 2 },
});
