import { getDocumentAsync } from 'expo-document-picker';

import { createDeviceFilePicker } from '../filePicker';

const COPY_URI = 'file:///cache/DocumentPicker/1234.csv';
const mockFiles = new Map<string, Uint8Array>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    size: mockFiles.get(uri)?.length,
    bytes: async () => mockFiles.get(uri),
    delete: () => mockFiles.delete(uri),
  })),
}));

beforeEach(() => {
  mockFiles.set(COPY_URI, Uint8Array.of(0x5a, 0x6f, 0xeb));
  // As from an Android provider that reports no size.
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'entries.csv', uri: COPY_URI, lastModified: 0 }],
  });
});

it('offers the types under which Android apps store CSV files', async () => {
  await createDeviceFilePicker().pickTextFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream'],
    copyToCacheDirectory: true,
  });
});

it("gives the original's name and the copy's size", async () => {
  expect(await createDeviceFilePicker().pickTextFile()).toMatchObject({ name: 'entries.csv', sizeBytes: 3 });
});

it('reads the bytes without decoding them', async () => {
  const file = await createDeviceFilePicker().pickTextFile();

  expect(await file?.readBytes()).toEqual(Uint8Array.of(0x5a, 0x6f, 0xeb));
});

it('deletes the copy', async () => {
  const file = await createDeviceFilePicker().pickTextFile();

  file?.deleteCopy();

  expect(mockFiles.has(COPY_URI)).toBe(false);
});

it('resolves null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createDeviceFilePicker().pickTextFile()).toBeNull();
});
