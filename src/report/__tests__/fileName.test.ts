import fc from 'fast-check';

import { createFileName } from '../fileName';

it.each([
  [['100m Heat 2', '2027-06-12'], '100m Heat 2 - 2027-06-12.pdf'],
  [['4x100 A/B'], '4x100 A-B.pdf'],
  [['../../secret'], 'secret.pdf'],
  [["<b>O'Neil & Co</b>"], "b-O'Neil & Co-b.pdf"],
  [['Final [U12] 100%?'], 'Final -U12- 100.pdf'],
  [['山田 太郎', 'محمد', 'Nguyễn'], '山田 太郎 - محمد - Nguyễn.pdf'],
  [['Line\nbreak'], 'Line break.pdf'],
  [['a\u202Efdp.exe'], 'a-fdp.exe.pdf'],
  [['🏃', '2027-06-12'], '2027-06-12.pdf'],
  [['???'], 'Finishframe.pdf'],
])('turns %j into %s', (parts, expected) => {
  expect(createFileName(parts, 'pdf')).toBe(expected);
});

it('keeps a name of four-byte letters within 255 bytes', () => {
  expect(createFileName(['𠮷'.repeat(100)], 'pdf')).toBe(`${'𠮷'.repeat(60)}.pdf`);
});

it('never returns a reserved character or a hidden file', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.string(), fc.string({ unit: 'binary' }))), (parts) => {
      expect(createFileName(parts, 'csv')).toMatch(/^(?!\.)[^\u0000-\u001F\\/:*?"<>|[\]{}^`%#]+\.csv$/);
    }),
    { seed: 5 },
  );
});
