import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { LogoMark } from './LogoMark';
import { Typography } from './Typography';
import { layoutStyles } from '../layout/layoutStyles';
import { Column } from '../layout/Stack';

interface StateMessageProps {
  /** Defaults to the logo. */
  icon?: IconName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty, not-found or failure state, centered in the free space. */
export const StateMessage = ({ icon, title, message, children }: StateMessageProps): ReactNode => (
  <Column gap="xl" style={styles.container}>
    <Column gap="sm" style={layoutStyles.centered}>
      <Column style={styles.illustration}>
        {icon ? <IconCircle icon={icon} size={64} /> : <LogoMark size={64} />}
      </Column>
      <Typography variant="title" role="heading" isCentered>
        {title}
      </Typography>
      <Typography tone="mutedText" isCentered style={styles.message}>
        {message}
      </Typography>
    </Column>
    {children && <Column style={styles.actions}>{children}</Column>}
  </Column>
);

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  illustration: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  message: { paddingHorizontal: SPACING.lg },
  actions: { gap: 10 },
});
