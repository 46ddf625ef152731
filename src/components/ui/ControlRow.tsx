import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/theme/metrics';

import { FieldError } from './FieldError';
import { Typography } from './Typography';
import { layoutStyles } from '../layout/layoutStyles';
import { Column, Row } from '../layout/Stack';
import { useIsNarrow } from '../layout/useScaledWidth';

interface ControlRowProps {
  leading?: ReactNode;
  title: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A row with a wide control, which moves below the title when the two do not fit on one line. */
export const ControlRow = ({
  leading,
  title,
  hint,
  error,
  children,
}: ControlRowProps): ReactNode => (
  <Column gap="xs" style={styles.row}>
    <Row gap="sm" style={useIsNarrow() ? styles.stacked : layoutStyles.wrappingRow}>
      <Row gap="sm" style={layoutStyles.shrinkable}>
        {leading}
        <Typography style={layoutStyles.shrinkable}>{title}</Typography>
      </Row>
      {children}
    </Row>
    {hint !== undefined && (
      <Typography variant="caption" tone="mutedText">
        {hint}
      </Typography>
    )}
    <FieldError message={error} />
  </Column>
);

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  row: { minHeight: SIZES.control, paddingVertical: 10, justifyContent: 'center' },
});
