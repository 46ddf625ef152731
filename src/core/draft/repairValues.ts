import { isRecord } from '../json';
import { clampNumber } from '../math';
import { truncateText } from '../text';
import { colorSchema } from '../timer/definitionSchema';

/** Mutable state shared by the repairs of one draft. */
export interface RepairState {
  /** Set by a repair that drops a step or a cue, or changes a time or a count. */
  wasAdjusted: boolean;
}

/** Accepts a number or a numeric string. */
export const parseNumber = (value: unknown): number | undefined => {
  const parsed = typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
  return typeof parsed === 'number' && !Number.isNaN(parsed) ? parsed : undefined;
};

export const parseColor = (value: unknown): string | undefined => colorSchema.safeParse(value).data;

export const parseOption = <Option>(
  value: unknown,
  options: readonly Option[],
): Option | undefined => options.find((option) => option === value);

/** Rounds and clamps `value`. An absent value becomes `minimum`, which is not an adjustment. */
export const repairInteger = (
  value: unknown,
  minimum: number,
  maximum: number,
  state: RepairState,
): number => {
  const parsed = parseNumber(value ?? minimum);
  const repaired = clampNumber(Math.round(parsed ?? minimum), minimum, maximum);
  if (repaired !== parsed) state.wasAdjusted = true;
  return repaired;
};

export const repairText = (value: unknown, maxLength: number): string => {
  if (typeof value !== 'string') return '';
  // A code point has at most two UTF-16 units. The slice bounds the work on a huge string.
  return truncateText(value.trim().slice(0, 2 * maxLength), maxLength).trimEnd();
};

/** Repairs the first `maxLength` entries, and drops those that `repairEntry` cannot repair. */
export const repairList = <Entry>(
  value: unknown,
  maxLength: number,
  repairEntry: (entry: Record<string, unknown>) => Entry | undefined,
  state: RepairState,
): Entry[] => {
  if (!Array.isArray(value)) return [];
  const entries = value
    .slice(0, maxLength)
    .filter(isRecord)
    .map(repairEntry)
    .filter((entry) => entry !== undefined);
  if (entries.length < value.length) state.wasAdjusted = true;
  return entries;
};
