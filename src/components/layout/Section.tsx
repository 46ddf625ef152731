import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from './layoutStyles';
import { Column, Row } from './Stack';
import { Typography } from '../ui/Typography';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export const Section = ({ title, action, children }: SectionProps): ReactNode => (
  <Column gap="md">
    <Row gap="sm" style={action ? styles.titleRowWithAction : undefined}>
      <Typography variant="heading" role="heading" style={layoutStyles.flexible}>
        {title}
      </Typography>
      {action && <View style={layoutStyles.shrinkable}>{action}</View>}
    </Row>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  // The action's touch target is taller than the title, but must not change the spacing.
  titleRowWithAction: { marginVertical: -10 },
});
