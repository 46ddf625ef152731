import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/layout/Stack';
import { Icon } from '@/components/ui/Icon';
import { LogoMark } from '@/components/ui/LogoMark';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/data/settingsQueries';
import { formatQuickTimer } from '@/i18n/formatTimer';
import { useStackNavigation } from '@/navigation/routes';
import { defineStyles } from '@/theme/defineStyles';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

export const QuickTimerTile = (): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const detail = formatQuickTimer(t, useSettings().quickTimer);
  return (
    <Touchable
      aria-label={t('quickTimer.title')}
      accessibilityHint={detail}
      onPress={() => navigation.navigate('QuickTimer')}
      style={styles.tile}
    >
      <LogoMark size={116} color={colors.textOnAccent} style={styles.backgroundMark} />
      <Column isFlexible>
        <Typography variant="heading" tone="textOnAccent">
          {t('quickTimer.title')}
        </Typography>
        <Typography variant="detail" tone="textOnAccent">
          {detail}
        </Typography>
      </Column>
      <Icon name="flash" size={26} tone="textOnAccent" />
    </Touchable>
  );
};

const useStyles = defineStyles((colors) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 15,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.accent,
  },
  backgroundMark: { position: 'absolute', right: -29, opacity: 0.12 },
}));
