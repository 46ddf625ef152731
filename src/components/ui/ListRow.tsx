import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';

import { type TextTone, Typography } from './Typography';
import { Column, Row } from '../layout/Stack';

export interface ListRowProps {
  title: string;
  titleVariant?: TextVariant;
  titleTone?: TextTone;
  detail?: string;
  detailTone?: TextTone;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export const ListRow = ({
  title,
  titleVariant = 'bodyStrong',
  titleTone,
  detail,
  detailTone = 'mutedText',
  leading,
  trailing,
}: ListRowProps): ReactNode => (
  <Row gap="md" style={styles.row}>
    {leading}
    <Column isFlexible>
      <Typography variant={titleVariant} tone={titleTone}>
        {title}
      </Typography>
      {detail !== undefined && (
        <Typography variant="caption" tone={detailTone}>
          {detail}
        </Typography>
      )}
    </Column>
    {trailing}
  </Row>
);

const styles = StyleSheet.create({
  row: { minHeight: SIZES.control, paddingVertical: SPACING.sm },
});
