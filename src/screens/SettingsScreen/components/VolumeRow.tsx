import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/layout/Stack';
import { Typography } from '@/components/ui/Typography';
import { ValueSlider } from '@/components/ui/ValueSlider';
import { useSettings, useUpdateSettings } from '@/data/settingsQueries';
import { useSoundPreview } from '@/hooks/useSoundPreview';
import { SPACING } from '@/theme/metrics';

export const VolumeRow = (): ReactNode => {
  const { t } = useTranslation();
  const previewSound = useSoundPreview();
  const { mutate: updateSettings } = useUpdateSettings();
  const storedPercent = Math.round(useSettings().volume * 100);
  const [draggedPercent, setDraggedPercent] = useState<number | null>(null);
  const percent = draggedPercent ?? storedPercent;

  const storeVolume = (finalPercent: number): void => {
    const volume = finalPercent / 100;
    previewSound('stepStart', volume);
    updateSettings({ volume }, { onSettled: () => setDraggedPercent(null) });
  };

  return (
    <Row style={styles.row}>
      <Typography aria-hidden>{t('settings.volume')}</Typography>
      <Row gap="xs" style={styles.control}>
        <Column isFlexible>
          <ValueSlider
            label={t('settings.volume')}
            value={percent}
            maximumValue={100}
            step={5}
            onSlidingStart={setDraggedPercent}
            // A screen reader changes the value without starting or completing a slide.
            onValueChange={draggedPercent === null ? storeVolume : setDraggedPercent}
            onSlidingComplete={storeVolume}
          />
        </Column>
        <Typography variant="caption" tone="mutedText" style={styles.percent}>
          {t('units.percent', { value: percent })}
        </Typography>
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', columnGap: SPACING.md, paddingVertical: SPACING.xs },
  control: { flexGrow: 1, flexBasis: 170 },
  percent: { minWidth: 36, textAlign: 'right' },
});
