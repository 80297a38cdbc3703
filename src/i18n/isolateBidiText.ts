/** Hebrew, Arabic and the other right-to-left scripts, and the explicit direction controls. */
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\u200F\u202A-\u202E\u2067\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps right-to-left `text` from reordering the numbers beside it. Other text is returned unchanged. */
export function isolateBidiText(text: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(text) ? FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE : text;
}
