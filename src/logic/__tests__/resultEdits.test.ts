import { buildAthletes } from '../../../test/athleteNames';
import { buildLaneMarks, buildRaceRecord } from '../../../test/builders';
import { LANE_STATUSES } from '../constants';
import { markRaceReviewed, setLaneStatus } from '../resultEdits';

const NAMES = ['Maya', 'Lena'];
const laneMarks = buildLaneMarks({ 1: 600, 2: 612 });

describe('setLaneStatus', () => {
  it('changes only the given lane', () => {
    const { record } = setLaneStatus(buildRaceRecord({ athletes: buildAthletes(NAMES) }), 2, 'dq');

    expect(record.athletes).toEqual([
      { lane: 1, name: 'Maya' },
      { lane: 2, name: 'Lena', status: 'dq' },
    ]);
  });

  it.each(LANE_STATUSES)('keeps the mark of a lane that is set to %s', (status) => {
    const { record } = setLaneStatus(buildRaceRecord({ laneMarks }), 1, status);

    expect(record.laneMarks).toEqual(laneMarks);
  });

  it('clears a status', () => {
    const race = buildRaceRecord({ athletes: buildAthletes(NAMES, { 1: 'dns' }) });

    expect(setLaneStatus(race, 1, undefined).record.athletes[0]).toEqual({ lane: 1, name: 'Maya' });
  });

  it('turns a reviewed race back into a recorded one', () => {
    expect(setLaneStatus(buildRaceRecord({ status: 'reviewed' }), 1, 'dq').record.status).toBe('recorded');
  });

  it('returns the same record when the status is unchanged', () => {
    const race = buildRaceRecord({ status: 'reviewed', athletes: buildAthletes(NAMES, { 1: 'dq' }) });

    expect(setLaneStatus(race, 1, 'dq').record).toBe(race);
  });

  it('throws for a lane above laneCount', () => {
    expect(() => setLaneStatus(buildRaceRecord({ laneCount: 2 }), 3, 'dq')).toThrow('lane 3 is outside 1..2');
  });
});

describe('markRaceReviewed', () => {
  it('turns a recorded race into a reviewed one', () => {
    expect(markRaceReviewed(buildRaceRecord()).record.status).toBe('reviewed');
  });

  it('returns the same record for a reviewed race', () => {
    const race = buildRaceRecord({ status: 'reviewed' });

    expect(markRaceReviewed(race).record).toBe(race);
  });
});
