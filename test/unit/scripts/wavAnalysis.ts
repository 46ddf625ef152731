const HEADER_BYTE_COUNT = 44;
const FULL_SCALE = 32_768;
const FRAME_SAMPLE_COUNT = 256;

/** Decodes a 16-bit WAV file with the canonical 44-byte header. Samples range from -1 to 1. */
export const decodeWav = (buffer: Buffer) => ({
  formatTag: buffer.readUInt16LE(20),
  channelCount: buffer.readUInt16LE(22),
  sampleRateHz: buffer.readUInt32LE(24),
  bitsPerSample: buffer.readUInt16LE(34),
  samples: Array.from(
    { length: buffer.readUInt32LE(40) / 2 },
    (_, index) => buffer.readInt16LE(HEADER_BYTE_COUNT + index * 2) / FULL_SCALE,
  ),
});

type Wav = ReturnType<typeof decodeWav>;

export const getPeakAmplitude = (samples: number[]) =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

const getHannGain = (index: number) => Math.sin((Math.PI * index) / FRAME_SAMPLE_COUNT) ** 2;

const listWindowedFrames = (samples: number[]) => {
  const frames = [];
  for (let start = 0; start < samples.length; start += FRAME_SAMPLE_COUNT / 2) {
    const frame = samples.slice(start, start + FRAME_SAMPLE_COUNT);
    frames.push(frame.map((sample, index) => sample * getHannGain(index)));
  }
  return frames;
};

/** The Goertzel algorithm: the squared magnitude of one bin of the discrete Fourier transform. */
const getBinEnergy = (frame: number[], binIndex: number) => {
  const coefficient = 2 * Math.cos((2 * Math.PI * binIndex) / FRAME_SAMPLE_COUNT);
  let current = 0;
  let previous = 0;
  for (const sample of frame) {
    const next = sample + coefficient * current - previous;
    previous = current;
    current = next;
  }
  return current ** 2 + previous ** 2 - coefficient * current * previous;
};

/** Returns the fraction of the energy that lies from `lowHz` to `highHz`. */
export const getBandEnergyRatio = (
  { samples, sampleRateHz }: Wav,
  lowHz: number,
  highHz: number,
) => {
  let bandEnergy = 0;
  let totalEnergy = 0;
  for (const frame of listWindowedFrames(samples)) {
    for (let binIndex = 0; binIndex <= FRAME_SAMPLE_COUNT / 2; binIndex += 1) {
      const frequencyHz = (binIndex * sampleRateHz) / FRAME_SAMPLE_COUNT;
      const energy = getBinEnergy(frame, binIndex);
      totalEnergy += energy;
      if (frequencyHz >= lowHz && frequencyHz <= highHz) bandEnergy += energy;
    }
  }
  return bandEnergy / totalEnergy;
};
