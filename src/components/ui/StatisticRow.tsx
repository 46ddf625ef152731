import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Typography } from './Typography';
import { Column, Row } from '../layout/Stack';

export interface Statistic {
  label: string;
  value: string;
}

export const StatisticRow = ({ statistics }: { statistics: Statistic[] }): ReactNode => (
  <Row gap="md" style={styles.row}>
    {statistics.map(({ label, value }) => (
      <Column key={label} accessible aria-label={`${label}: ${value}`} style={styles.cell}>
        <Typography variant="caption" tone="mutedText">
          {label}
        </Typography>
        <Typography variant="statistic">{value}</Typography>
      </Column>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  cell: { flexGrow: 1, minWidth: '24%' },
});
