import { CUE_SOUND_IDS } from '@/core/timer/sounds';
import { STEP_COLORS } from '@/core/timer/stepColors';

import { MODEL_REPLY_JSON_SCHEMA } from '../../server/src/draft/modelReplySchema';
import { parseModelReply } from '../../server/src/draft/parseModelReply';
import { buildDraftMessages } from '../../server/src/draft/prompt';

const listNestedObjects = (value) =>
  typeof value === 'object' && value !== null
    ? [value, ...Object.values(value).flatMap(listNestedObjects)]
    : [];

describe('the system prompt', () => {
  const [{ content: systemPrompt }] = buildDraftMessages('2 x 40/20');

  it('lists every palette color and cue sound', () => {
    const values = [...Object.values(STEP_COLORS), ...CUE_SOUND_IDS];
    expect(values.filter((value) => !systemPrompt.includes(`- ${value}`))).toEqual([]);
  });

  it('has a valid example reply', () => {
    expect(parseModelReply(systemPrompt.split('\nReply: ')[1]).issues).toEqual([]);
  });
});

describe('the structured-output schema', () => {
  const objectSchemas = listNestedObjects(MODEL_REPLY_JSON_SCHEMA).filter(
    ({ type }) => type === 'object',
  );

  it('has an object at its root', () => {
    expect(MODEL_REPLY_JSON_SCHEMA.type).toBe('object');
  });

  it('requires every property', () => {
    for (const { required, properties } of objectSchemas) {
      expect(required).toEqual(Object.keys(properties));
    }
  });

  it('forbids additional properties', () => {
    expect(objectSchemas.filter((schema) => schema.additionalProperties !== false)).toEqual([]);
  });

  it.each(['default', 'oneOf', 'allOf', 'minLength', 'maxLength', 'id'])(
    'has no "%s" key',
    (key) => {
      expect(JSON.stringify(MODEL_REPLY_JSON_SCHEMA)).not.toContain(`"${key}":`);
    },
  );
});
