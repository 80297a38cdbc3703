import expected from '../../../../test/fixtures/start-lists/expected.json';
import { buildStartListText, readStartListBytes, VALID_START_LIST_NAMES } from '../../../../test/startLists';
import { parseStartList, readStartListFile } from '../parseStartList';

function readBytes(bytes: Uint8Array) {
  return readStartListFile({ sizeBytes: bytes.length, readBytes: async () => bytes }, 'Heat');
}

it.each(VALID_START_LIST_NAMES)('reads the expected races from %s', async (fileName) => {
  const result = await readBytes(readStartListBytes(fileName));

  expect(result).toEqual({ ok: true, races: expected.races, rowErrors: [], ignoredTexts: expect.any(Array) });
});

it('gives one error for each bad row of row-errors.csv, and keeps the valid row', async () => {
  expect(await readBytes(readStartListBytes('row-errors.csv'))).toMatchObject({
    races: [{ eventName: '200m Heat 1', athletes: [{ lane: 1, name: 'Ana Souza' }] }],
    rowErrors: [
      { rowNumber: 3, error: 'laneTaken', otherRowNumber: 2 },
      { rowNumber: 4, error: 'laneOutOfRange', value: '9' },
      { rowNumber: 5, error: 'laneNotNumber', value: 'two' },
    ],
  });
});

it.each([
  ['Windows-1252', readStartListBytes('windows-1252.csv')],
  ['UTF-16 with a byte order mark', Uint8Array.from(Buffer.from('\ufeff100m,1,Ana', 'utf16le'))],
  ['UTF-16 without a byte order mark', Uint8Array.from(Buffer.from('100m,1,Ana', 'utf16le'))],
  ['text that another program garbled', new TextEncoder().encode('100m,1,Zo\ufffd')],
])('refuses %s', async (_, bytes) => {
  expect(await readBytes(bytes)).toEqual({ ok: false, error: 'notUtf8' });
});

describe('limits', () => {
  it('refuses a file above 1 MB without reading it', async () => {
    const file = { sizeBytes: 1_000_001, readBytes: jest.fn() };

    expect(await readStartListFile(file, 'Heat')).toEqual({ ok: false, error: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('accepts a file of exactly 1 MB', async () => {
    const bytes = new TextEncoder().encode('100m,1,Ana'.padEnd(1_000_000));

    expect(await readBytes(bytes)).toMatchObject({ ok: true });
  });

  it('measures pasted text in bytes, not characters', () => {
    expect(parseStartList('ë'.repeat(500_001), 'Heat')).toEqual({ ok: false, error: 'tooLarge' });
  });

  it('accepts 5,000 rows under a header', () => {
    const result = parseStartList(buildStartListText(5000), 'Heat');

    expect(result.ok && result.races.length).toBe(625);
  });

  it.each([5001, 20_000])('refuses %i rows', (rowCount) => {
    expect(parseStartList(buildStartListText(rowCount), 'Heat')).toEqual({ ok: false, error: 'tooManyRows' });
  });
});
