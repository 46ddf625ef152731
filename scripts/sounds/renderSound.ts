import { getRampGain } from './envelopes';
import type { Signal } from './signal';

/** No cue has a partial above 7 kHz, so a higher rate would only add bytes. */
export const SAMPLE_RATE_HZ = 16_000;

export interface Sound {
  signal: Signal;
  durationSec: number;
  fadeOutSec: number;
  /** Fraction of full scale. It sets the relative loudness and leaves headroom for resampling. */
  peakAmplitude: number;
}

/** Samples `signal`, fades out its end and normalizes it to `peakAmplitude`. */
export const renderSound = ({
  signal,
  durationSec,
  fadeOutSec,
  peakAmplitude,
}: Sound): number[] => {
  const samples = Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    return signal(timeSec) * getRampGain(durationSec - timeSec, fadeOutSec);
  });
  const measuredPeak = samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  const gain = measuredPeak === 0 ? 0 : peakAmplitude / measuredPeak;
  return samples.map((sample) => sample * gain);
};
