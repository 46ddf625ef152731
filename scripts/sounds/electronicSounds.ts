import { createDecayEnvelope, createSustainEnvelope } from './envelopes';
import { createHarmonicTone } from './oscillators';
import type { Sound } from './renderSound';
import { applyEnvelope, mixSignals, sequenceSignals, type Signal } from './signal';

// The notes of one A major chord, so that consecutive cues are consonant.
const A5_HZ = 880;
const C_SHARP_6_HZ = 1108.73;
const E6_HZ = 1318.51;
const A6_HZ = 1760;
const C_SHARP_7_HZ = 2217.46;

/** One short, low pulse. */
export const TICK: Sound = {
  signal: applyEnvelope(
    createHarmonicTone(A5_HZ, [1, 0.45, 0.3, 0.08]),
    createDecayEnvelope({ attackSec: 0.004, decaySec: 0.14 }),
  ),
  durationSec: 0.12,
  fadeOutSec: 0.05,
  peakAmplitude: 0.85,
};

/** One sustained tone, a fifth above the tick. */
export const STEP_START: Sound = {
  signal: applyEnvelope(
    createHarmonicTone(E6_HZ, [1, 0.35, 0.14]),
    createDecayEnvelope({ attackSec: 0.006, decaySec: 1 }),
  ),
  durationSec: 0.55,
  fadeOutSec: 0.2,
  peakAmplitude: 0.85,
};

const createArpeggioNote = (frequencyHz: number): Signal =>
  applyEnvelope(
    createHarmonicTone(frequencyHz, [1, 0.3, 0.12]),
    createDecayEnvelope({ attackSec: 0.006, decaySec: 0.13 }),
  );

const finalChord = applyEnvelope(
  mixSignals([
    createHarmonicTone(A6_HZ, [1, 0.2]),
    createHarmonicTone(E6_HZ, [0.35, 0.08]),
    createHarmonicTone(C_SHARP_6_HZ, [0.25, 0.06]),
  ]),
  createDecayEnvelope({ attackSec: 0.006, decaySec: 0.45 }),
);

/** A rising arpeggio that ends on a chord. */
export const FINISH: Sound = {
  signal: sequenceSignals(
    [...[A5_HZ, C_SHARP_6_HZ, E6_HZ].map(createArpeggioNote), finalChord],
    0.14,
  ),
  durationSec: 1.4,
  fadeOutSec: 0.55,
  peakAmplitude: 0.85,
};

const beepPulse = applyEnvelope(
  createHarmonicTone(C_SHARP_7_HZ, [1, 0.06, 0.04]),
  createSustainEnvelope({ attackSec: 0.006, releaseSec: 0.015, durationSec: 0.1 }),
);

/** Two high pulses, as from a digital watch. */
export const BEEP: Sound = {
  signal: sequenceSignals([beepPulse, beepPulse], 0.15),
  durationSec: 0.25,
  fadeOutSec: 0.005,
  peakAmplitude: 0.6,
};

/** iOS vibrates only for a notification that has a sound. */
export const SILENCE: Sound = {
  signal: () => 0,
  durationSec: 0.1,
  fadeOutSec: 0.1,
  peakAmplitude: 0,
};
