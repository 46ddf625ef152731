import { z } from 'zod';

import { timerDefinitionSchema } from '@/core/timer/definitionSchema';

/** `timer` is `null` if the description is not a timer. Strict mode needs an object at the root. */
export const modelReplySchema = z.compile(z.object({ timer: timerDefinitionSchema.nullable() }));

export type ModelReply = z.infer<typeof modelReplySchema>;

/** In output mode, zod requires every property and forbids additional ones, as strict mode needs. */
export const MODEL_REPLY_JSON_SCHEMA = z.toJSONSchema(modelReplySchema, {
  io: 'output',
  target: 'draft-7',
  override: ({ jsonSchema }) => {
    // Not every strict mode accepts these keywords. `parseModelReply` still enforces the lengths.
    delete jsonSchema.default;
    delete jsonSchema.minLength;
    delete jsonSchema.maxLength;
  },
});
