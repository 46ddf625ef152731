import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { sumValues } from '@/core/math';

import { decodeWav, getBandEnergyRatio, getPeakAmplitude } from './wavAnalysis';
import { encodeWav } from '../../../scripts/sounds/encodeWav';
import { renderSound, SAMPLE_RATE_HZ } from '../../../scripts/sounds/renderSound';
import { SOUNDS_BY_FILE_NAME } from '../../../scripts/sounds/soundFiles';

const SOUND_DIRECTORY = path.join(__dirname, '../../../assets/sounds');
const FILE_NAMES = Object.keys(SOUNDS_BY_FILE_NAME).sort();
const AUDIBLE_FILE_NAMES = FILE_NAMES.filter((fileName) => fileName !== 'cue_silence.wav');

const readSoundFile = (fileName: string) => readFileSync(path.join(SOUND_DIRECTORY, fileName));
const readWav = (fileName: string) => decodeWav(readSoundFile(fileName));

describe('the sound directory', () => {
  it('contains the WAV files of the generator and no others', () => {
    const fileNames = readdirSync(SOUND_DIRECTORY).filter((fileName) => fileName.endsWith('.wav'));

    expect(fileNames.sort()).toEqual(FILE_NAMES);
  });

  it('is smaller than 330 KB', () => {
    const byteCount = sumValues(FILE_NAMES, (fileName) => readSoundFile(fileName).length);

    expect(byteCount).toBeLessThan(330_000);
  });
});

describe.each(FILE_NAMES)('the file %s', (fileName) => {
  it('is mono 16-bit PCM', () => {
    expect(readWav(fileName)).toMatchObject({ formatTag: 1, channelCount: 1, bitsPerSample: 16 });
  });

  it('equals the output of the generator', () => {
    const generated = encodeWav(renderSound(SOUNDS_BY_FILE_NAME[fileName]), SAMPLE_RATE_HZ);

    expect(readSoundFile(fileName).equals(generated)).toBe(true);
  });
});

describe.each(AUDIBLE_FILE_NAMES)('the signal in %s', (fileName) => {
  const wav = readWav(fileName);
  const { samples, sampleRateHz } = wav;

  it('peaks below 90% of full scale', () => {
    expect(getPeakAmplitude(samples)).toBeLessThan(0.9);
  });

  it('peaks above 50% of full scale', () => {
    expect(getPeakAmplitude(samples)).toBeGreaterThan(0.5);
  });

  it('starts at zero', () => {
    expect(samples[0]).toBeCloseTo(0, 3);
  });

  it('ends at zero', () => {
    expect(samples.at(-1)).toBeCloseTo(0, 3);
  });

  it('is audible within the first 10 ms', () => {
    expect(getPeakAmplitude(samples.slice(0, 0.01 * sampleRateHz))).toBeGreaterThan(0.1);
  });

  it('has no DC offset', () => {
    expect(sumValues(samples, (sample) => sample) / samples.length).toBeCloseTo(0, 3);
  });

  it('has over 70% of its energy from 700 Hz to 4 kHz', () => {
    expect(getBandEnergyRatio(wav, 700, 4000)).toBeGreaterThan(0.7);
  });

  it('has no broadband click: the energy above 7 kHz is below -70 dB', () => {
    expect(getBandEnergyRatio(wav, 7000, Infinity)).toBeLessThan(1e-7);
  });
});

describe('the tick', () => {
  it('lasts less than 200 ms', () => {
    const { samples, sampleRateHz } = readWav('cue_tick.wav');

    expect(samples.length / sampleRateHz).toBeLessThan(0.2);
  });
});

describe('the silent file', () => {
  it('holds only zero samples', () => {
    expect(new Set(readWav('cue_silence.wav').samples)).toEqual(new Set([0]));
  });
});
