import { selectPageFormat } from '../pageFormat';

it.each(['US', 'CA', 'MX'])('selects Letter in %s', (regionCode) => {
  expect(selectPageFormat(regionCode)).toMatchObject({ widthPt: 612, heightPt: 792 });
});

it.each(['GB', 'DE', 'ES', null])('selects A4 in %s', (regionCode) => {
  expect(selectPageFormat(regionCode)).toMatchObject({ widthPt: 595, heightPt: 842 });
});
