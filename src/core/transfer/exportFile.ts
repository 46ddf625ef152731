import type { Session } from '../history/sessionSchema';
import type { Settings } from '../settings/settingsSchema';
import type { Timer } from '../timer/timerSchema';

export const FILE_FORMAT = 'rondo';
export const FILE_VERSION = 1;
export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;

/** Stored text that failed validation. A backup carries it for repair by hand. */
export interface UnreadableEntry {
  key: string;
  text: string;
}

export interface Backup {
  timers: Timer[];
  sessions: Session[];
  settings: Settings;
  unreadable: UnreadableEntry[];
}

const FILE_HEADER = { format: FILE_FORMAT, version: FILE_VERSION };

/** Serializes `timers` for another person, without the owner's favorites and usage dates. */
export const serializeTimers = (timers: readonly Timer[]): string =>
  JSON.stringify(
    {
      ...FILE_HEADER,
      timers: timers.map((timer) => ({ ...timer, isFavorite: false, lastRunAt: null })),
    },
    null,
    2,
  );

/** A backup has no indentation, so that years of sessions stay below `MAX_FILE_BYTES`. */
export const serializeBackup = (backup: Backup): string =>
  JSON.stringify({ ...FILE_HEADER, ...backup });
