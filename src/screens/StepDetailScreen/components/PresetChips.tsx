import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Grid } from '@/components/layout/Grid';
import { Row } from '@/components/layout/Stack';
import { useIsNarrow } from '@/components/layout/useScaledWidth';
import { Chip } from '@/components/ui/Chip';
import { Circle } from '@/components/ui/Circle';
import { applyPreset } from '@/core/editor/itemEdits';
import { STEP_PRESET_IDS, STEP_PRESETS } from '@/core/timer/stepPresets';
import { useEditContext } from '@/hooks/useEditContext';
import { editStep } from '@/state/editorActions';

import { styles } from '../styles';

export const PresetChips = memo(function PresetChips({ stepId }: { stepId: string }): ReactNode {
  const { t } = useTranslation();
  const context = useEditContext();
  const chips = STEP_PRESET_IDS.map((presetId) => (
    <Chip
      key={presetId}
      label={t(`presets.${presetId}`)}
      leading={<Circle size={8} color={STEP_PRESETS[presetId].color} />}
      onPress={() => {
        Keyboard.dismiss();
        editStep(stepId, (step) => applyPreset(step, presetId, context));
      }}
    />
  ));
  return useIsNarrow() ? (
    <Grid columnCount={2} gap="sm">
      {chips}
    </Grid>
  ) : (
    <Row style={styles.presets}>{chips}</Row>
  );
});
