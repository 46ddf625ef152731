import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LogoMark } from './LogoMark';
import { Typography } from './Typography';
import { Column, Row } from '../layout/Stack';

export const Wordmark = ({ hasTagline = false }: { hasTagline?: boolean }): ReactNode => {
  const { t } = useTranslation();
  return (
    <Row gap={hasTagline ? 'md' : 'sm'}>
      <LogoMark size={hasTagline ? 44 : 24} />
      <Column isFlexible={hasTagline}>
        <Typography displaySize={hasTagline ? 34 : 28} role="heading" style={styles.name}>
          {t('app.name')}
        </Typography>
        {hasTagline && (
          <Typography variant="caption" tone="mutedText">
            {t('app.tagline')}
          </Typography>
        )}
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  name: { textTransform: 'uppercase', letterSpacing: 1.5 },
});
