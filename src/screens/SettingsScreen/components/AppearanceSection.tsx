import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { Row } from '@/components/layout/Stack';
import { ColorSwatch } from '@/components/ui/ColorSwatch';
import { ControlRow } from '@/components/ui/ControlRow';
import { ListCard } from '@/components/ui/ListCard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ACCENT_IDS, COLOR_SCHEMES } from '@/core/settings/settingsSchema';
import { useSettings, useUpdateSettings } from '@/data/settingsQueries';
import { ACCENTS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { LanguageRow } from './LanguageRow';

export const AppearanceSection = (): ReactNode => {
  const { t } = useTranslation();
  const settings = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  return (
    <Section title={t('settings.appearanceSection')}>
      <ListCard>
        <View style={styles.colors}>
          <SegmentedControl
            label={t('settings.appearanceSection')}
            values={COLOR_SCHEMES}
            selectedValue={settings.colorScheme}
            formatValue={(colorScheme) => t(`settings.colorSchemes.${colorScheme}`)}
            onChange={(colorScheme) => updateSettings({ colorScheme })}
          />
          <ControlRow title={t('settings.accent')}>
            <Row gap="xs" role="radiogroup" aria-label={t('settings.accent')}>
              {ACCENT_IDS.map((accentId) => (
                <ColorSwatch
                  key={accentId}
                  color={ACCENTS[accentId].fill}
                  label={t(`settings.accents.${accentId}`)}
                  size={36}
                  isSelected={accentId === settings.accentId}
                  onPress={() => updateSettings({ accentId })}
                />
              ))}
            </Row>
          </ControlRow>
        </View>
        <LanguageRow />
      </ListCard>
    </Section>
  );
};

const styles = StyleSheet.create({
  colors: { paddingTop: SPACING.lg },
});
