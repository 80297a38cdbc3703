import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { createDevicePdfPrinter } from '../pdfPrinter';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 2 })),
}));

const A4 = { widthPt: 595, heightPt: 842, marginPt: 36 };

it('prints at the page size and margins, whatever the system font size', async () => {
  await createDevicePdfPrinter().printPdf('<p>Results</p>', A4);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Results</p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});

it('resolves the URI of the printed file', async () => {
  await expect(createDevicePdfPrinter().printPdf('', A4)).resolves.toBe('file:///cache/Print/1.pdf');
});

it('deletes an abandoned PDF', async () => {
  const file = new File(Paths.cache, 'abandoned.pdf');
  file.create();

  await createDevicePdfPrinter().deletePdf(file.uri);

  expect(file.exists).toBe(false);
});
