import { buildDraftRace, buildLaneMarks, buildRaceRecord } from '../../../test/builders';
import { applyRaceForm, createNewRaceForm, createRaceForm, moveEntry, parseLaneCount } from '../raceForm';
import type { Athlete, LaneStatus, RaceRecord } from '../types';

function buildAthletes(firstLaneStatus?: LaneStatus): Athlete[] {
  return [
    { lane: 1, name: 'Maya', status: firstLaneStatus },
    { lane: 2, name: 'Lena' },
    { lane: 3, name: 'Amara' },
  ];
}

function applyMove(race: RaceRecord, fromLane: number, toLane: number): RaceRecord {
  const form = createRaceForm(race);
  return applyRaceForm(race, { ...form, entries: moveEntry(form.entries, fromLane, toLane) });
}

function applyFirstLaneName(race: RaceRecord, name: string): RaceRecord {
  const form = createRaceForm(race);
  return applyRaceForm(race, { ...form, entries: [{ sourceLane: 1, name }, ...form.entries.slice(1)] });
}

it.each([
  ['9', 8],
  ['0', 1],
  ['6', 6],
  ['', undefined],
  ['x', undefined],
])('reads the lane count "%s" as %s', (text, expectedCount) => {
  expect(parseLaneCount(text)).toBe(expectedCount);
});

it('starts the first race of a project with 8 lanes at 60 fps', () => {
  expect(createNewRaceForm([])).toMatchObject({ laneCount: 8, requestedFps: 60 });
});

it('starts a later race from the requested rate and lane count of the newest one', () => {
  const races = [
    buildRaceRecord({ createdAt: 2, laneCount: 6, requestedFps: 120, fps: 60 }),
    buildDraftRace({ createdAt: 1 }),
  ];

  expect(createNewRaceForm(races)).toMatchObject({ laneCount: 6, requestedFps: 120 });
});

it('moves names between lanes and leaves marks where they are', () => {
  const race = buildRaceRecord({ athletes: buildAthletes(), laneMarks: buildLaneMarks({ 1: 600 }) });

  expect(applyMove(race, 1, 3)).toMatchObject({
    athletes: [
      { lane: 1, name: 'Lena' },
      { lane: 2, name: 'Amara' },
      { lane: 3, name: 'Maya' },
    ],
    laneMarks: [{ lane: 1, frameIndex: 600 }],
  });
});

it.each([
  ['dq', ['dq', undefined, undefined]],
  ['dns', [undefined, undefined, 'dns']],
  ['empty', [undefined, undefined, 'empty']],
] as const)(
  'gives the status %s to the right lane after a move from lane 1 to 3',
  (status, expectedStatuses) => {
    const race = buildRaceRecord({ athletes: buildAthletes(status) });

    expect(applyMove(race, 1, 3).athletes.map((athlete) => athlete.status)).toEqual(expectedStatuses);
  },
);

it('does not let a moved DNS hide the mark of its new lane', () => {
  const race = buildRaceRecord({ athletes: buildAthletes('dns'), laneMarks: buildLaneMarks({ 3: 600 }) });

  expect(applyMove(race, 1, 3).athletes[2]?.status).toBeUndefined();
});

it('clears Empty when the lane gets a name', () => {
  const race = buildDraftRace({ athletes: [{ lane: 1, name: '', status: 'empty' }] });

  expect(applyFirstLaneName(race, ' Maya ').athletes).toEqual([{ lane: 1, name: 'Maya' }]);
});

it('turns a reviewed race back to recorded when an athlete changes', () => {
  expect(applyFirstLaneName(buildRaceRecord({ status: 'reviewed' }), 'Maya').status).toBe('recorded');
});

it('keeps a race reviewed when only its event name changes', () => {
  const race = buildRaceRecord({ status: 'reviewed' });

  expect(applyRaceForm(race, { ...createRaceForm(race), eventName: '100m Final' })).toMatchObject({
    eventName: '100m Final',
    status: 'reviewed',
  });
});
