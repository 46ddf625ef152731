import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '@/core/duration';
import type { ColorTime } from '@/core/history/sessionSchema';
import { formatColorName } from '@/i18n/formatTimer';

import { ColorStrip } from './ColorStrip';
import { layoutStyles } from '../layout/layoutStyles';
import { Column, Row } from '../layout/Stack';
import { useIsNarrow } from '../layout/useScaledWidth';
import { Circle } from '../ui/Circle';
import { Typography } from '../ui/Typography';

/** The number of characters that fit in half of the legend's width. */
const MAX_HALF_WIDTH_LENGTH = 16;

/** A bar of time by color, with a legend that names each color's steps. */
export const TimeByColor = ({ colorTimes }: { colorTimes: readonly ColorTime[] }): ReactNode => {
  const { t } = useTranslation();
  const hasLongEntry = colorTimes.some(
    ({ label, durationSec }) =>
      label.length + formatDuration(durationSec).length > MAX_HALF_WIDTH_LENGTH,
  );
  const entryStyle = useIsNarrow() || hasLongEntry ? styles.fullWidthEntry : styles.halfWidthEntry;
  return (
    <Column gap="md">
      <ColorStrip segments={colorTimes} height={16} />
      <View style={styles.legend}>
        {colorTimes.map(({ color, label, durationSec }) => (
          <Row
            key={color}
            gap="sm"
            accessible
            aria-label={[label, formatColorName(t, color), formatDuration(durationSec)].join(', ')}
            style={entryStyle}
          >
            <Circle size={10} color={color} />
            <Typography variant="detail" numberOfLines={3} style={layoutStyles.flexible}>
              {label}
            </Typography>
            <Typography variant="label">{formatDuration(durationSec)}</Typography>
          </Row>
        ))}
      </View>
    </Column>
  );
};

const styles = StyleSheet.create({
  legend: { ...layoutStyles.wrappingRow, flexDirection: 'row', rowGap: 7 },
  halfWidthEntry: { width: '46.5%' },
  fullWidthEntry: { width: '100%' },
});
