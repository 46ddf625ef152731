import { sumValues } from '@/core/math';

/** An amplitude as a function of the time since its onset. */
export type Signal = (timeSec: number) => number;

export const mixSignals =
  (signals: Signal[]): Signal =>
  (timeSec) =>
    sumValues(signals, (signal) => signal(timeSec));

export const scaleSignal =
  (signal: Signal, gain: number): Signal =>
  (timeSec) =>
    gain * signal(timeSec);

const delaySignal =
  (signal: Signal, delaySec: number): Signal =>
  (timeSec) =>
    timeSec < delaySec ? 0 : signal(timeSec - delaySec);

export const applyEnvelope =
  (signal: Signal, envelope: Signal): Signal =>
  (timeSec) =>
    envelope(timeSec) * signal(timeSec);

/** Starts each signal `intervalSec` after the onset of the previous one. */
export const sequenceSignals = (signals: Signal[], intervalSec: number): Signal =>
  mixSignals(signals.map((signal, index) => delaySignal(signal, index * intervalSec)));
