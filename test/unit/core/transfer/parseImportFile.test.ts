import { parseImportFile } from '@/core/transfer/parseImportFile';

import { buildIntervalTimer, buildSession, buildStep, buildTimer } from '../../../helpers/builders';
import { buildFileText, buildPickedFile } from '../../../helpers/files';

const TIMER = buildIntervalTimer({ name: 'Café ☕' });
const CLEAN_TEXT = buildFileText({ timers: [TIMER] });

const parseContent = (content) => parseImportFile(buildPickedFile(content));

const mapObjects = (transformObject) =>
  JSON.stringify(JSON.parse(CLEAN_TEXT), (_key, value) =>
    value && typeof value === 'object' && !Array.isArray(value) ? transformObject(value) : value,
  );

it.each([
  ['no change', CLEAN_TEXT],
  ['a byte-order mark', `\uFEFF${CLEAN_TEXT}`],
  ['CRLF line ends', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', CLEAN_TEXT.replaceAll('  ', '\t')],
  [
    'another key order',
    mapObjects((object) => Object.fromEntries(Object.entries(object).reverse())),
  ],
  ['unknown keys', mapObjects((object) => ({ ...object, note: 'extra' }))],
  ['lower-case colors', CLEAN_TEXT.replace(/#[0-9A-F]{6}/g, (color) => color.toLowerCase())],
])('reads a file with %s', async (_description, text) => {
  expect((await parseContent(text)).value.timers).toEqual([TIMER]);
});

it.each([
  ['no bytes', '', 'empty'],
  ['only white space', ' \r\n', 'empty'],
  ['truncated JSON', CLEAN_TEXT.slice(0, 300), 'damaged'],
  ['a truncated character', Buffer.from('{"name":"☕').subarray(0, -1), 'damaged'],
  ['no list of timers', buildFileText({ timers: null }), 'damaged'],
  ['other JSON', '{"workouts":[]}', 'foreign'],
  ['other text', 'name,seconds', 'foreign'],
  ['UTF-16', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le'), 'notUtf8'],
  ['Latin-1', Buffer.from(CLEAN_TEXT, 'latin1'), 'notUtf8'],
  ['a newer version', buildFileText({ version: 2, timers: {} }), 'newerVersion'],
])('names the cause for a file with %s', async (_description, content, expectedFailure) => {
  expect((await parseContent(content)).error).toBe(expectedFailure);
});

it('refuses a file above 10 MB without reading it', async () => {
  const readBytes = jest.fn();

  expect((await parseImportFile({ byteCount: 10_000_001, readBytes })).error).toBe('tooLarge');
  expect(readBytes).not.toHaveBeenCalled();
});

it('names an invalid timer and keeps the others', async () => {
  const invalidTimer = buildTimer({ name: 'Plank', items: [buildStep({ durationSec: 0 })] });

  expect(
    (await parseContent(buildFileText({ timers: [invalidTimer, TIMER] }))).value,
  ).toMatchObject({
    timers: [TIMER],
    invalidTimers: [{ name: 'Plank', issues: [{ code: 'durationTooShort' }] }],
  });
});

it('counts invalid sessions and keeps the others', async () => {
  const session = buildSession();

  expect((await parseContent(buildFileText({ sessions: [{}, session] }))).value).toMatchObject({
    sessions: [session],
    invalidSessionCount: 1,
  });
});

it('reports invalid settings instead of offering them', async () => {
  expect((await parseContent(buildFileText({ settings: { volume: 7 } }))).value).toMatchObject({
    settings: null,
    hasInvalidSettings: true,
  });
});

it('keeps a valid timer that follows more invalid ones than the preview lists', async () => {
  const { value } = await parseContent(buildFileText({ timers: [...Array(50).fill({}), TIMER] }));

  expect(value.timers).toEqual([TIMER]);
  expect(value.invalidTimers).toHaveLength(50);
});
