import type { TFunction } from 'i18next';

import { formatDuration, SECONDS_PER_MINUTE } from '@/core/duration';
import { getCueTimeSec } from '@/core/run/cueTimeline';
import { cueDefinitionSchema } from '@/core/timer/definitionSchema';
import { resolveSoundId } from '@/core/timer/sounds';
import type { Cue } from '@/core/timer/timerSchema';
import { findCueIssueCode, findFieldIssueCode } from '@/core/timer/validateTimer';

import { formatColorName, formatIssue } from './formatTimer';

export const formatCueName = (t: TFunction, cue: Cue): string => {
  switch (cue.type) {
    case 'sound':
      return t(`sounds.${resolveSoundId(cue.soundId)}`);
    case 'vibration':
      return t(`vibrations.${cue.vibrationPattern ?? 'none'}`);
    case 'colorTransition':
      return t('cue.colorName', { color: formatColorName(t, cue.targetColor) });
    case 'countdown':
      return t('cue.countdownName', { seconds: cue.countdownSec });
  }
};

/** Returns a phrase that can follow the cue's name, such as "10 s before the end". */
export const formatCueTime = (t: TFunction, cue: Cue, stepDurationSec: number): string => {
  const { anchor, offsetSec, countdownSec } = cue;
  const isFinalCountdown =
    cue.type === 'countdown' &&
    stepDurationSec - getCueTimeSec(cue, stepDurationSec) === countdownSec;
  if (isFinalCountdown) return t('cue.beforeTheEnd');
  if (offsetSec === 0) return t(anchor === 'start' ? 'cue.atStart' : 'cue.atEnd');

  const offset =
    offsetSec < SECONDS_PER_MINUTE
      ? t('units.seconds', { value: offsetSec })
      : formatDuration(offsetSec);
  return t(anchor === 'start' ? 'cue.afterStart' : 'cue.beforeEnd', { offset });
};

export const formatCueIssue = (
  t: TFunction,
  cue: Cue,
  stepDurationSec: number,
): string | undefined => {
  const code =
    findFieldIssueCode(cueDefinitionSchema, cue) ?? findCueIssueCode(cue, stepDurationSec);
  return code && formatIssue(t, code);
};
