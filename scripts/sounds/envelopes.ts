import { clampNumber } from '@/core/math';

import type { Signal } from './signal';

/** Rises from 0 to 1 over `rampSec`. A raised cosine has no corner, so it adds no click. */
export const getRampGain = (timeSec: number, rampSec: number): number =>
  (1 - Math.cos(Math.PI * clampNumber(timeSec / rampSec, 0, 1))) / 2;

/** `decaySec` is the time constant of the exponential decay. */
export const createDecayEnvelope =
  ({ attackSec, decaySec }: { attackSec: number; decaySec: number }): Signal =>
  (timeSec) =>
    getRampGain(timeSec, attackSec) * Math.exp(-timeSec / decaySec);

interface SustainOptions {
  attackSec: number;
  releaseSec: number;
  /** Includes the attack and the release. */
  durationSec: number;
}

export const createSustainEnvelope =
  ({ attackSec, releaseSec, durationSec }: SustainOptions): Signal =>
  (timeSec) =>
    getRampGain(timeSec, attackSec) * getRampGain(durationSec - timeSec, releaseSec);
