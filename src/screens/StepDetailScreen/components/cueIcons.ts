import type { IconName } from '@/components/ui/Icon';
import type { CueType } from '@/core/timer/definitionSchema';

export const CUE_ICONS: Record<CueType, IconName> = {
  sound: 'musical-note',
  vibration: 'pulse',
  colorTransition: 'color-palette',
  countdown: 'hourglass',
};
