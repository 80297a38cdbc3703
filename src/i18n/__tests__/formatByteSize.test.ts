import { formatByteSize } from '../formatByteSize';

it.each([
  [0, 'en', '0 MB'],
  [1, 'en', '1 MB'],
  [52e6, 'en', '52 MB'],
  [999.5e6, 'en', '1 GB'],
  [1.24e9, 'en', '1.2 GB'],
  [1.24e9, 'de', '1,2 GB'],
] as const)('formats %d bytes in %s as %s', (sizeBytes, language, expectedText) => {
  expect(formatByteSize(sizeBytes, language)).toBe(expectedText);
});
