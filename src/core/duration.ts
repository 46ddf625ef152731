export const MS_PER_SECOND = 1000;
export const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

/** The longest time between the two taps of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 350;

export const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** Formats `durationSec` as `m:ss`, or as `h:mm:ss` from one hour. Fractions round up. */
export const formatDuration = (durationSec: number): string => {
  const totalSeconds = Math.ceil(durationSec);
  const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR);
  const minutes = Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  const seconds = padTwoDigits(totalSeconds % SECONDS_PER_MINUTE);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
};

const getIncrementSec = (durationSec: number): number => {
  if (durationSec < 10) return 1;
  if (durationSec < 120) return 5;
  if (durationSec < 600) return 15;
  return durationSec < SECONDS_PER_HOUR ? 60 : 300;
};

/** Returns the next round duration above or below `durationSec`. Long durations move faster. */
export const getAdjacentDuration = (durationSec: number, direction: 1 | -1): number => {
  const incrementSec = getIncrementSec(direction > 0 ? durationSec : durationSec - 1);
  const roundIncrements = direction > 0 ? Math.floor : Math.ceil;
  return (roundIncrements(durationSec / incrementSec) + direction) * incrementSec;
};
