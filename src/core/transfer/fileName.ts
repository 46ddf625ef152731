import { truncateText } from '../text';

// 48 code points of up to 4 bytes stay below the 255-byte limit of phone file systems.
const MAX_SLUG_LENGTH = 48;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** Builds a file name from any `title`. The prefix rules out hidden and reserved names. */
export const createFileName = (title: string, extension: 'json' | 'png'): string => {
  const words = truncateText(title.toLowerCase(), MAX_SLUG_LENGTH).match(WORD_PATTERN) ?? [];
  return `${['rondo', ...words].join('-')}.${extension}`;
};
