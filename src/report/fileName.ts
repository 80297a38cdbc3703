/** At 4 UTF-8 bytes each, this stays under the 255 bytes that file systems allow, with the extension. */
const MAX_STEM_CODE_POINT_COUNT = 60;
const FALLBACK_STEM = 'Finishframe';
/** Other punctuation is reserved on some file system, or makes `java.net.URI` throw in expo-file-system. */
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N} .,'’()&+_-]+/gu;
/** A leading dot hides a file, and Windows drops trailing dots and spaces. */
const OUTER_SEPARATORS = /^[ .-]+|[ .-]+$/g;

function sanitizePart(part: string): string {
  return part
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(UNSAFE_CHARACTERS, '-')
    .replace(OUTER_SEPARATORS, '');
}

/**
 * `['4x100 A/B', '2027-06-12']` and `pdf` give `4x100 A-B - 2027-06-12.pdf`. A long name is cut at its end, so
 * the most specific part comes first.
 */
export function createFileName(parts: readonly string[], extension: string): string {
  const fullStem = parts.map(sanitizePart).filter(Boolean).join(' - ');
  const stem = Array.from(fullStem)
    .slice(0, MAX_STEM_CODE_POINT_COUNT)
    .join('')
    .replace(OUTER_SEPARATORS, '');
  return `${stem || FALLBACK_STEM}.${extension}`;
}
