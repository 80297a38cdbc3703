import { buildAthletes } from '../../../test/athleteNames';
import { buildFinishLine, buildFramePosition, buildLaneMarks, buildProject } from '../../../test/builders';
import { buildRaceReport, readImageUris, readResultCells } from '../../../test/raceReport';
import { buildReportHtml } from '../reportHtml';

const A4 = { widthPt: 595, heightPt: 842, marginPt: 36 };
const NAMES = ['Maya', 'Lena', ''];
const IMAGES = new Map([
  [600, 'image-600'],
  [612, 'image-612'],
]);
const laneMarks = buildLaneMarks({ 1: 612, 2: 600 });

function buildHtml(...[raceOverrides, options]: Parameters<typeof buildRaceReport>): string {
  const report = buildRaceReport({ athletes: buildAthletes(NAMES), laneMarks, ...raceOverrides }, options);
  return buildReportHtml(report, IMAGES, A4);
}

it.each([
  'Summer Sports Day',
  'Riverside School field',
  '12 June 2027',
  '100m Heat 1',
  '60 fps',
  'One frame is 16.67 ms',
])('states %s', (expected) => {
  expect(buildHtml({})).toContain(expected);
});

it('hides the page margins from iOS, whose printer applies its own', () => {
  expect(buildHtml({}).match(/^.*@page/gm)).toEqual(['@supports not (-webkit-touch-callout: none) { @page']);
});

it('lists the lanes in rank order', () => {
  expect(readResultCells(buildHtml({}))).toEqual([
    ['1', '2', 'Lena', '600', '', '10.00'],
    ['2', '1', 'Maya', '612', '+0.20', '10.20'],
    ['DNF', '3', 'Lane 3', '', '', '—'],
  ]);
});

it.each([
  ['recorded', 'Provisional'],
  ['reviewed', 'Reviewed'],
] as const)('labels a %s race %s', (status, expected) => {
  expect(buildHtml({ status }).match(/Provisional|Reviewed/g)).toEqual([expected]);
});

it.each([
  ['frame', 'set on frame 60'],
  ['tapped', 'tapped by hand (approximate)'],
  ['notSet', 'not set (timed from the beginning of the video)'],
] as const)('describes the start method %s', (startMethod, expected) => {
  expect(buildHtml({ startFrameIndex: 60, startMethod })).toContain(expected);
});

it('has one image for each marked lane, in rank order', () => {
  expect(readImageUris(buildHtml({}))).toEqual(['image-600', 'image-612']);
});

it('keeps the image of a disqualified lane', () => {
  expect(readImageUris(buildHtml({ athletes: buildAthletes(NAMES, { 2: 'dq' }) }))).toEqual([
    'image-612',
    'image-600',
  ]);
});

it.each(['dns', 'empty'] as const)('has no image for a marked lane that is %s', (status) => {
  expect(readImageUris(buildHtml({ athletes: buildAthletes(NAMES, { 2: status }) }))).toEqual(['image-612']);
});

it('shows a placeholder, not an adjacent frame, for a frame without an image', () => {
  const html = buildHtml({ laneMarks: buildLaneMarks({ 1: 600, 2: 601 }) });

  expect(readImageUris(html)).toEqual(['image-600', undefined]);
  expect(html).toContain('No picture of this frame');
});

it('extends a slanted line to the edges of the image', () => {
  const finishLine = buildFinishLine({ x1: 0.45, y1: 0.25, x2: 0.55, y2: 0.75, widthPx: 12 });

  expect(buildHtml({ finishLine })).toMatch(
    /class="band" x1="40%" y1="0%" x2="60%" y2="100%" [^>]*stroke-width="12"/,
  );
});

it('says how many frames separate tied lanes', () => {
  const tiedMarks = buildLaneMarks({ 1: 2402, 2: 2401 }, { timescale: 2400, ticksPerFrame: 10 });

  expect(buildHtml({ fps: 240, timescale: 2400, laneMarks: tiedMarks })).toContain(
    'Lanes 2 and 1 tie at 10.01. Lane 2 is one frame ahead.',
  );
});

it('lists bookmarks in frame order, with their race times', () => {
  const bookmarks = [
    { id: 'late', label: 'Stumble', ...buildFramePosition(360) },
    { id: 'early', label: 'False start', ...buildFramePosition(30) },
  ];

  expect(buildHtml({ startFrameIndex: 60, bookmarks })).toMatch(/False start.*−0\.50.*Stumble.*5\.00/s);
});

it('leaves out the sections that would be empty', () => {
  expect(buildHtml({ laneMarks: [] })).not.toMatch(/Bookmarks|Finish frames/);
});

it('is written in the language of the report', () => {
  expect(buildHtml({}, { language: 'de' })).toMatch(
    /lang="de".*12\. Juni 2027.*Vorläufig.*Bahn 3.*Zielbilder/s,
  );
});

it('escapes every text that a user can enter', () => {
  const text = '<i>"A$&B\'</i>';
  const html = buildHtml(
    {
      eventName: text,
      athletes: buildAthletes([text, text]),
      bookmarks: [{ id: '1', label: text, ...buildFramePosition(1) }],
    },
    { project: buildProject({ name: text, venue: text }) },
  );

  expect(html).not.toContain('<i>');
  expect(readResultCells(html)[0]?.[2]).toBe('&lt;i&gt;&quot;A$&amp;B&#39;&lt;/i&gt;');
});

it('isolates a right-to-left name from the numbers beside it', () => {
  const html = buildHtml({ athletes: buildAthletes(['محمد', 'Lena']) });

  expect(html.match(/.{5}محمد.{6}/g)).toEqual(['<bdi>محمد</bdi>', '<bdi>محمد</bdi>']);
});

it('asks the printer to keep the backgrounds', () => {
  expect(buildHtml({})).toContain('-webkit-print-color-adjust: exact; print-color-adjust: exact');
});
