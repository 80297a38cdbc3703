import { validateText } from '../textValidation';

it.each([
  ['only spaces', '   ', 'required'],
  ['60 letters between spaces', ` ${'W'.repeat(60)} `, undefined],
  ['61 letters', 'W'.repeat(61), 'tooLong'],
  ['60 code points outside the BMP', '𠮷'.repeat(60), undefined],
])('validates a required name of %s', (_description, text, expectedError) => {
  expect(validateText(text, { maxLength: 60, isRequired: true })).toBe(expectedError);
});
