import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { layoutStyles } from '@/components/layout/layoutStyles';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/data/settingsQueries';
import { useStackNavigation } from '@/navigation/routes';
import { SPACING } from '@/theme/metrics';

export const MuteSettingLink = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  if (useSettings().canPlayInSilentMode) return null;
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('SettingsFromSummary')}
      style={styles.link}
    >
      <Icon name="volume-mute-outline" size={16} tone="mutedText" />
      <Typography variant="caption" tone="mutedText" style={layoutStyles.shrinkable}>
        {t('summary.followsMuteSetting')}
      </Typography>
      <Icon name="chevron-forward" size={14} tone="mutedText" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: { ...layoutStyles.centered, flexDirection: 'row', gap: 6, marginVertical: -SPACING.md },
});
