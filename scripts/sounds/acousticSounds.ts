import { createDecayEnvelope, createSustainEnvelope } from './envelopes';
import { createBandNoise, createSine, createStrike, createVibratoTone } from './oscillators';
import type { Sound } from './renderSound';
import { applyEnvelope, mixSignals, scaleSignal, sequenceSignals } from './signal';

// Modes a few hertz apart beat against each other, as they do in real metal.

const bellStrike = createStrike(
  [
    { frequencyHz: 1046, gain: 1, decaySec: 0.5 },
    { frequencyHz: 1051, gain: 0.25, decaySec: 0.5 },
    { frequencyHz: 2456, gain: 0.8, decaySec: 0.36 },
    { frequencyHz: 2464, gain: 0.25, decaySec: 0.36 },
    { frequencyHz: 3181, gain: 0.25, decaySec: 0.12 },
    { frequencyHz: 3926, gain: 0.4, decaySec: 0.17 },
    { frequencyHz: 5711, gain: 0.18, decaySec: 0.07 },
  ],
  0.002,
);

// Each strike damps the previous one. Overlapping strikes would cancel some of their modes.
const dampedBellStrike = applyEnvelope(
  bellStrike,
  createSustainEnvelope({ attackSec: 0.002, releaseSec: 0.12, durationSec: 0.26 }),
);

/** A boxing-ring bell, struck three times. */
export const BELL: Sound = {
  signal: sequenceSignals([dampedBellStrike, dampedBellStrike, bellStrike], 0.2),
  durationSec: 1.7,
  fadeOutSec: 0.6,
  peakAmplitude: 0.85,
};

/** A nearly pure tone with a soft attack. */
export const CHIME: Sound = {
  signal: createStrike(
    [
      { frequencyHz: 988, gain: 1, decaySec: 0.6 },
      { frequencyHz: 990.5, gain: 0.15, decaySec: 0.7 },
      { frequencyHz: 1977, gain: 0.2, decaySec: 0.4 },
      { frequencyHz: 2723, gain: 0.12, decaySec: 0.25 },
    ],
    0.02,
  ),
  durationSec: 1.7,
  fadeOutSec: 0.7,
  peakAmplitude: 0.62,
};

// A phone speaker reproduces little below 700 Hz, so the lowest modes are weak. The stronger ones
// lie near multiples of 185 Hz, which implies the low pitch.
const gongStrike = createStrike(
  [
    { frequencyHz: 185, gain: 0.4, decaySec: 1.3 },
    { frequencyHz: 372, gain: 0.4, decaySec: 1.2 },
    { frequencyHz: 551, gain: 0.4, decaySec: 1.1 },
    { frequencyHz: 742, gain: 1, decaySec: 1.1 },
    { frequencyHz: 745, gain: 0.35, decaySec: 1.1 },
    { frequencyHz: 918, gain: 0.75, decaySec: 0.9 },
    { frequencyHz: 1123, gain: 0.55, decaySec: 0.8 },
    { frequencyHz: 1281, gain: 0.4, decaySec: 0.6 },
    { frequencyHz: 1574, gain: 0.3, decaySec: 0.45 },
    { frequencyHz: 2087, gain: 0.2, decaySec: 0.3 },
  ],
  0.008,
);

// The high modes of a gong build up after the strike.
const gongOvertones = applyEnvelope(
  createBandNoise({ lowHz: 950, highHz: 3300, partialCount: 36 }),
  createDecayEnvelope({ attackSec: 0.22, decaySec: 0.5 }),
);

export const GONG: Sound = {
  signal: mixSignals([gongStrike, scaleSignal(gongOvertones, 0.7)]),
  durationSec: 2.4,
  fadeOutSec: 1.1,
  peakAmplitude: 0.85,
};

// The pea that circles in a whistle's chamber modulates both its pitch and its level.
const WHISTLE_TRILL_HZ = 36;

const whistleTone = applyEnvelope(
  mixSignals([
    createVibratoTone(2850, { rateHz: WHISTLE_TRILL_HZ, deviationHz: 130 }),
    scaleSignal(createVibratoTone(5700, { rateHz: WHISTLE_TRILL_HZ, deviationHz: 260 }), 0.05),
    scaleSignal(createBandNoise({ lowHz: 1800, highHz: 4200, partialCount: 400 }), 0.12),
  ]),
  mixSignals([() => 1, scaleSignal(createSine(WHISTLE_TRILL_HZ), 0.4)]),
);

/** A referee's pea whistle. */
export const WHISTLE: Sound = {
  signal: applyEnvelope(whistleTone, createDecayEnvelope({ attackSec: 0.015, decaySec: 3 })),
  durationSec: 0.65,
  fadeOutSec: 0.1,
  peakAmplitude: 0.75,
};

const clapStrike = mixSignals([
  createStrike(
    [
      { frequencyHz: 830, gain: 0.35, decaySec: 0.05 },
      { frequencyHz: 1270, gain: 1, decaySec: 0.045 },
      { frequencyHz: 1940, gain: 0.8, decaySec: 0.04 },
      { frequencyHz: 2810, gain: 0.3, decaySec: 0.025 },
    ],
    0.001,
  ),
  applyEnvelope(
    scaleSignal(createBandNoise({ lowHz: 750, highHz: 4300, partialCount: 400 }), 0.8),
    createDecayEnvelope({ attackSec: 0.001, decaySec: 0.045 }),
  ),
]);

/** The wooden clapper that marks the last ten seconds of a boxing round, struck three times. */
export const CLAP: Sound = {
  signal: sequenceSignals([clapStrike, clapStrike, clapStrike], 0.17),
  durationSec: 0.56,
  fadeOutSec: 0.08,
  peakAmplitude: 0.85,
};
