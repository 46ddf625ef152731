import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/layout/Grid';
import { useIsTextLarge } from '@/components/layout/useScaledWidth';
import { Chip } from '@/components/ui/Chip';
import { ControlRow } from '@/components/ui/ControlRow';
import { Icon } from '@/components/ui/Icon';
import { NumberStepper } from '@/components/ui/NumberStepper';
import { VIBRATION_PATTERNS } from '@/core/timer/definitionSchema';
import { TIMER_LIMITS } from '@/core/timer/limits';
import { CUE_SOUND_IDS } from '@/core/timer/sounds';
import type { Cue } from '@/core/timer/timerSchema';
import { useSoundPreview } from '@/hooks/useSoundPreview';
import { ignoreFailure } from '@/services/ignoreFailure';
import { useServices } from '@/services/services';

import { StepPalette } from './StepPalette';

export interface CueSectionProps {
  cue: Cue;
  onChange: (changes: Partial<Cue>) => void;
  onFocus: () => void;
}

const ChoiceGrid = ({ label, children }: { label: string; children: ReactNode }): ReactNode => (
  <Grid columnCount={useIsTextLarge() ? 2 : 3} gap="sm" role="radiogroup" aria-label={label}>
    {children}
  </Grid>
);

const SoundChoice = ({ cue, onChange }: CueSectionProps): ReactNode => {
  const { t } = useTranslation();
  const previewSound = useSoundPreview();
  return (
    <ChoiceGrid label={t('cue.types.sound')}>
      {CUE_SOUND_IDS.map((soundId) => (
        <Chip
          key={soundId}
          label={t(`sounds.${soundId}`)}
          leading={
            soundId === cue.soundId && <Icon name="volume-high" size={16} tone="textOnAccent" />
          }
          isSelected={soundId === cue.soundId}
          onPress={() => {
            onChange({ soundId });
            previewSound(soundId);
          }}
        />
      ))}
    </ChoiceGrid>
  );
};

const VibrationChoice = ({ cue, onChange }: CueSectionProps): ReactNode => {
  const { t } = useTranslation();
  const { vibrator } = useServices();
  return (
    <ChoiceGrid label={t('cue.types.vibration')}>
      {VIBRATION_PATTERNS.map((vibrationPattern) => (
        <Chip
          key={vibrationPattern}
          label={t(`cue.patterns.${vibrationPattern}`)}
          isSelected={vibrationPattern === cue.vibrationPattern}
          onPress={() => {
            onChange({ vibrationPattern });
            void ignoreFailure(() => vibrator.playVibration(vibrationPattern));
          }}
        />
      ))}
    </ChoiceGrid>
  );
};

const CountdownLength = ({ cue, onChange, onFocus }: CueSectionProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <ControlRow title={t('cue.countdownLength')}>
      <NumberStepper
        label={t('cue.countdownLength')}
        value={cue.countdownSec ?? 0}
        minimum={1}
        maximum={TIMER_LIMITS.maxCountdownSec}
        unit={t('units.secondsSymbol')}
        onFocus={onFocus}
        onChange={(countdownSec) => onChange({ countdownSec })}
      />
    </ControlRow>
  );
};

/** The setting that belongs to the cue's type. */
export const CueSetting = (props: CueSectionProps): ReactNode => {
  switch (props.cue.type) {
    case 'sound':
      return <SoundChoice {...props} />;
    case 'vibration':
      return <VibrationChoice {...props} />;
    case 'countdown':
      return <CountdownLength {...props} />;
    case 'colorTransition':
      return (
        <StepPalette
          selectedColor={props.cue.targetColor}
          onChange={(targetColor) => props.onChange({ targetColor })}
        />
      );
  }
};
