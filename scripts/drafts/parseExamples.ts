import { z } from 'zod';

import { draftRequestSchema } from '@/core/draft/draftRequest';
import { parseJson } from '@/core/json';
import { createFailure, createSuccess, type Result } from '@/core/result';

const exampleSchema = z.object({
  description: draftRequestSchema.shape.description,
  /** The flattened durations, or `null` if the description is not a timer. */
  expectedDurationsSec: z.array(z.int().positive()).min(1).nullable(),
  /** If true, `expectedDurationsSec` is also correct without its last element. */
  trailingRestOptional: z.boolean().default(false),
});

export type DraftExample = z.infer<typeof exampleSchema>;

/** Parses JSON Lines, ignoring blank lines. The failure message names the first invalid line. */
export const parseExamples = (text: string): Result<DraftExample[], string> => {
  const examples: DraftExample[] = [];
  for (const [lineIndex, line] of text.split('\n').entries()) {
    if (line.trim() === '') continue;
    const json = parseJson(line.trim());
    if (json === undefined) return createFailure(`Line ${lineIndex + 1} is not valid JSON.`);

    const parsed = exampleSchema.safeParse(json);
    if (!parsed.success) {
      return createFailure(`Line ${lineIndex + 1} is invalid:\n${z.prettifyError(parsed.error)}`);
    }
    examples.push(parsed.data);
  }
  return examples.length > 0 ? createSuccess(examples) : createFailure('The file has no examples.');
};
