import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '@/theme/metrics';

import { layoutStyles } from './layoutStyles';
import { Column, Row } from './Stack';
import { IconButton } from '../ui/IconButton';
import { Typography } from '../ui/Typography';

const NAVIGATION_BUTTONS = {
  back: { icon: 'chevron-back', labelKey: 'common.back' },
  close: { icon: 'close', labelKey: 'common.close' },
  menu: { icon: 'menu', labelKey: 'common.openMenu' },
} as const;

interface ScreenHeaderProps {
  title?: ReactNode;
  navigationButton?: keyof typeof NAVIGATION_BUTTONS;
  /** Replaces the default: `menu` opens the drawer, and the other buttons go back. */
  onNavigate?: () => void;
  action?: ReactNode;
}

export const ScreenHeader = ({
  title,
  navigationButton = 'back',
  onNavigate,
  action,
}: ScreenHeaderProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, labelKey } = NAVIGATION_BUTTONS[navigationButton];

  const navigateByDefault = (): void => {
    if (navigationButton === 'menu') navigation.dispatch(DrawerActions.openDrawer());
    else navigation.goBack();
  };

  return (
    <Row gap="xs" style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={icon}
          iconSize={26}
          accessibilityLabel={t(labelKey)}
          onPress={onNavigate ?? navigateByDefault}
        />
      </View>
      {typeof title === 'string' ? (
        <Typography
          variant="heading"
          role="heading"
          numberOfLines={2}
          isCentered
          style={layoutStyles.flexible}
        >
          {title}
        </Typography>
      ) : (
        <Column isFlexible style={layoutStyles.centered}>
          {title}
        </Column>
      )}
      <View style={[styles.side, styles.trailingSide]}>{action}</View>
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: SIZES.header, paddingHorizontal: 10 },
  side: { width: 50, alignItems: 'flex-start' },
  trailingSide: { alignItems: 'flex-end' },
});
