import type { ReactNode } from 'react';
import { Modal, ScrollView, useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';

import { defineStyles } from '@/theme/defineStyles';
import { RADII, SPACING } from '@/theme/metrics';

import { useFadeInStyle } from './useFadeInStyle';
import { layoutStyles } from '../layout/layoutStyles';
import { Column } from '../layout/Stack';
import { Typography } from '../ui/Typography';

interface DialogProps {
  title: string;
  message: string;
  /** Called by the Android back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal dialog that is visible while it is mounted. */
export const Dialog = ({ title, message, onDismiss, children }: DialogProps): ReactNode => {
  const styles = useStyles();
  const fadeInStyle = useFadeInStyle();
  const { width, height } = useWindowDimensions();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={[width > height ? 'landscape' : 'portrait']}
      onRequestClose={onDismiss}
    >
      <Animated.View style={[styles.backdrop, fadeInStyle]}>
        <Column role="alertdialog" aria-label={title} aria-modal style={styles.dialog}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <Column gap="sm">
              <Typography variant="title" role="heading">
                {title}
              </Typography>
              <Typography tone="mutedText">{message}</Typography>
            </Column>
            {children}
          </ScrollView>
        </Column>
      </Animated.View>
    </Modal>
  );
};

const useStyles = defineStyles((colors) => ({
  backdrop: {
    ...layoutStyles.centered,
    flex: 1,
    padding: SPACING.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.dialog,
    backgroundColor: colors.sheet,
  },
  content: { padding: 22, gap: SPACING.xl },
}));
