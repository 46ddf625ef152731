const HEADER_BYTE_COUNT = 44;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;

/** Encodes `samples`, each from -1 to 1, as a mono 16-bit PCM WAV file. */
export const encodeWav = (samples: number[], sampleRateHz: number): Buffer => {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const buffer = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);

  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write('WAVE', 8);

  buffer.write('fmt ', 12);
  buffer.writeUInt32LE(FORMAT_CHUNK_BYTE_COUNT, 16);
  buffer.writeUInt16LE(PCM_FORMAT_TAG, 20);
  buffer.writeUInt16LE(CHANNEL_COUNT, 22);
  buffer.writeUInt32LE(sampleRateHz, 24);
  buffer.writeUInt32LE(sampleRateHz * BYTES_PER_SAMPLE, 28);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);

  buffer.write('data', 36);
  buffer.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) => {
    const offset = HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE;
    buffer.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), offset);
  });

  return buffer;
};
