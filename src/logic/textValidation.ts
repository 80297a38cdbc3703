export type TextError = 'required' | 'tooLong';

/** Validates the trimmed text. Length is counted in code points, so an emoji counts as one. */
export function validateText(
  text: string,
  rule: { maxLength: number; isRequired?: boolean },
): TextError | undefined {
  const codePointCount = Array.from(text.trim()).length;
  if (rule.isRequired && codePointCount === 0) return 'required';
  return codePointCount > rule.maxLength ? 'tooLong' : undefined;
}
