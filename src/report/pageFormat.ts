import type { PageFormat } from '@/services/pdfPrinter';

const MARGIN_PT = 36;
const A4: PageFormat = { widthPt: 595, heightPt: 842, marginPt: MARGIN_PT };
const LETTER: PageFormat = { widthPt: 612, heightPt: 792, marginPt: MARGIN_PT };

/** The regions whose `paperSize` is US-Letter in the Unicode CLDR. */
const LETTER_REGION_CODES = [
  'BZ',
  'CA',
  'CL',
  'CO',
  'CR',
  'GT',
  'MX',
  'NI',
  'PA',
  'PH',
  'PR',
  'SV',
  'US',
  'VE',
];

export function selectPageFormat(regionCode: string | null): PageFormat {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
