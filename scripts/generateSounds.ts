import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { encodeWav } from './sounds/encodeWav';
import { renderSound, SAMPLE_RATE_HZ } from './sounds/renderSound';
import { SOUNDS_BY_FILE_NAME } from './sounds/soundFiles';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const [fileName, sound] of Object.entries(SOUNDS_BY_FILE_NAME)) {
  const wav = encodeWav(renderSound(sound), SAMPLE_RATE_HZ);
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), wav);
  console.log(`${fileName}: ${wav.length} bytes`);
}
