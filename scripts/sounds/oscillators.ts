import { createDecayEnvelope } from './envelopes';
import { applyEnvelope, mixSignals, scaleSignal, type Signal } from './signal';

// Every source is a sum of sines at known frequencies, so none can alias.

/** A resonance of a struck object. */
export interface ResonantMode {
  frequencyHz: number;
  gain: number;
  decaySec: number;
}

interface BandNoiseOptions {
  lowHz: number;
  highHz: number;
  /** Tens of partials sound metallic; hundreds sound like noise. */
  partialCount: number;
}

const RANDOM_SEED = 20_240_229;

/** The Park-Miller generator. `Math.random` takes no seed, and the output must be reproducible. */
const createRandomGenerator = (): (() => number) => {
  const multiplier = 48_271;
  const modulus = 2 ** 31 - 1;
  let state = RANDOM_SEED;
  return () => {
    state = (state * multiplier) % modulus;
    return state / modulus;
  };
};

export const createSine =
  (frequencyHz: number, phaseRadians = 0): Signal =>
  (timeSec) =>
    Math.sin(2 * Math.PI * frequencyHz * timeSec + phaseRadians);

/** `harmonicGains[0]` is the gain of the fundamental. */
export const createHarmonicTone = (frequencyHz: number, harmonicGains: number[]): Signal =>
  mixSignals(
    harmonicGains.map((gain, index) => scaleSignal(createSine(frequencyHz * (index + 1)), gain)),
  );

/** A sine whose frequency swings by `deviationHz` around `frequencyHz`, `rateHz` times a second. */
export const createVibratoTone = (
  frequencyHz: number,
  { rateHz, deviationHz }: { rateHz: number; deviationHz: number },
): Signal => {
  const modulator = scaleSignal(createSine(rateHz), deviationHz / rateHz);
  return (timeSec) => Math.sin(2 * Math.PI * frequencyHz * timeSec + modulator(timeSec));
};

export const createStrike = (modes: ResonantMode[], attackSec: number): Signal =>
  mixSignals(
    modes.map(({ frequencyHz, gain, decaySec }) =>
      applyEnvelope(
        scaleSignal(createSine(frequencyHz), gain),
        createDecayEnvelope({ attackSec, decaySec }),
      ),
    ),
  );

/** Random partials spread over the band. The sum has the power of one unit sine. */
export const createBandNoise = ({ lowHz, highHz, partialCount }: BandNoiseOptions): Signal => {
  const getRandomNumber = createRandomGenerator();
  const spacingHz = (highHz - lowHz) / partialCount;
  const partials = Array.from({ length: partialCount }, (_, index) =>
    createSine(lowHz + (index + getRandomNumber()) * spacingHz, 2 * Math.PI * getRandomNumber()),
  );
  return scaleSignal(mixSignals(partials), 1 / Math.sqrt(partialCount));
};
