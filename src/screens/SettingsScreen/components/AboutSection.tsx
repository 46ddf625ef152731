import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { layoutStyles } from '@/components/layout/layoutStyles';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { Wordmark } from '@/components/ui/Wordmark';

export const AboutSection = (): ReactNode => {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('settings.aboutSection')}>
        <Card tab={{ icon: 'sparkles', label: t('settings.aiTitle') }}>
          <Typography variant="detail" tone="mutedText">
            {t('settings.aiDisclosure')}
          </Typography>
        </Card>
      </Section>
      <Column style={layoutStyles.centered}>
        <Wordmark />
        <Typography variant="caption" tone="mutedText">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Typography>
      </Column>
    </>
  );
};
