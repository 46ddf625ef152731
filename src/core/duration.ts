export const MS_PER_SECOND = 1000;
export const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

export const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** Formats `durationSec` as `m:ss`, or as `h:mm:ss` from one hour. Fractions round up. */
export const formatDuration = (durationSec: number): string => {
  const totalSeconds = Math.ceil(durationSec);
  const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR);
  const minutes = Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  const seconds = padTwoDigits(totalSeconds % SECONDS_PER_MINUTE);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
};
