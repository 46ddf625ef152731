import { z } from 'zod';

import { type Session, sessionSchema } from '../history/sessionSchema';
import { parseJson } from '../json';
import { createFailure, createSuccess, type Result } from '../result';
import { type Settings, settingsSchema } from '../settings/settingsSchema';
import { truncateText } from '../text';
import { FILE_FORMAT, FILE_VERSION, MAX_FILE_BYTES } from './exportFile';
import { TIMER_LIMITS } from '../timer/limits';
import { type Timer, timerSchema } from '../timer/timerSchema';
import { type TimerIssue, validateTimer } from '../timer/validateTimer';

/** More valid timers or sessions than this cannot fit in `MAX_FILE_BYTES`. */
const MAX_ENTRY_COUNT = 40_000;

/** The preview lists this many entries. Collecting issues is slow, so later ones get none. */
export const MAX_LISTED_ENTRY_COUNT = 30;

export type ImportFailure =
  'tooLarge' | 'empty' | 'notUtf8' | 'damaged' | 'foreign' | 'newerVersion';

export interface ImportSource {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface InvalidTimer {
  /** The 1-based position in the file, which identifies a timer whose `name` is empty. */
  timerNumber: number;
  name: string;
  issues: TimerIssue[];
}

export interface ImportContent {
  timers: Timer[];
  invalidTimers: InvalidTimer[];
  sessions: Session[];
  invalidSessionCount: number;
  settings: Settings | null;
  hasInvalidSettings: boolean;
}

const headerSchema = z.object({ format: z.literal(FILE_FORMAT), version: z.unknown().optional() });
const entryListSchema = z.array(z.unknown()).max(MAX_ENTRY_COUNT);
const bodySchema = z.object({
  version: z.literal(FILE_VERSION),
  timers: entryListSchema,
  sessions: entryListSchema.nullish(),
  settings: z.unknown().default(null),
});
const namedEntrySchema = z.object({ name: z.string().trim() });

const decodeUtf8 = (bytes: Uint8Array): string | undefined => {
  try {
    // With `stream`, a file truncated inside a character fails as JSON, not as an encoding.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    return undefined;
  }
};

const validateBody = (body: z.infer<typeof bodySchema>): ImportContent => {
  const timers: Timer[] = [];
  const invalidTimers: InvalidTimer[] = [];
  body.timers.forEach((entry, index) => {
    const shouldValidateFully =
      invalidTimers.length < MAX_LISTED_ENTRY_COUNT || z.validate(timerSchema, entry);
    const validation = shouldValidateFully ? validateTimer(entry) : createFailure<TimerIssue[]>([]);
    if (validation.isOk) {
      timers.push(validation.value);
      return;
    }
    const name = namedEntrySchema.safeParse(entry).data?.name ?? '';
    invalidTimers.push({
      timerNumber: index + 1,
      name: truncateText(name, TIMER_LIMITS.maxNameLength),
      issues: validation.error,
    });
  });

  const sessionEntries = body.sessions ?? [];
  const sessions = sessionEntries
    .filter((entry) => z.validate(sessionSchema, entry))
    .map((entry) => sessionSchema.parse(entry));
  const settings = settingsSchema.safeParse(body.settings).data ?? null;
  return {
    timers,
    invalidTimers,
    sessions,
    invalidSessionCount: sessionEntries.length - sessions.length,
    settings,
    hasInvalidSettings: body.settings !== null && settings === null,
  };
};

export const parseImportFile = async (
  source: ImportSource,
): Promise<Result<ImportContent, ImportFailure>> => {
  if (source.byteCount > MAX_FILE_BYTES) return createFailure('tooLarge');

  const text = decodeUtf8(await source.readBytes())?.trim();
  if (text === undefined) return createFailure('notUtf8');
  if (text === '') return createFailure('empty');

  const json = parseJson(text);
  if (json === undefined) return createFailure(text.startsWith('{') ? 'damaged' : 'foreign');

  const header = headerSchema.safeParse(json);
  if (!header.success) return createFailure('foreign');
  const { version } = header.data;
  if (typeof version === 'number' && version > FILE_VERSION) return createFailure('newerVersion');

  const body = bodySchema.safeParse(json);
  return body.success ? createSuccess(validateBody(body.data)) : createFailure('damaged');
};
