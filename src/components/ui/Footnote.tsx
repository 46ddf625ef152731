import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';
import { layoutStyles } from '../layout/layoutStyles';
import { Row } from '../layout/Stack';

export const Footnote = ({ icon, text }: { icon: IconName; text: string }): ReactNode => (
  <Row gap="sm" style={styles.footnote}>
    <Icon name={icon} size={17} tone="mutedText" />
    <Typography variant="caption" tone="mutedText" style={layoutStyles.flexible}>
      {text}
    </Typography>
  </Row>
);

const styles = StyleSheet.create({
  footnote: { alignItems: 'flex-start' },
});
