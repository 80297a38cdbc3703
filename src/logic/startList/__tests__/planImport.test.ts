import { buildDraftRace, buildRaceRecord } from '../../../../test/builders';
import { planImport } from '../planImport';

const ANA = { lane: 1, name: 'Ana' };
const LISTED_HEAT = { eventName: '100m Heat 1', athletes: [ANA] };

it('makes the skipped lanes Empty, up to the highest listed lane', () => {
  const [plannedRace] = planImport([{ eventName: '100m', athletes: [{ lane: 3, name: 'Li' }] }], []);

  expect(plannedRace?.athletes).toEqual([
    { lane: 1, name: '', status: 'empty' },
    { lane: 2, name: '', status: 'empty' },
    { lane: 3, name: 'Li' },
  ]);
});

it.each(['100m Heat 1', '100M  heat 01', '100m - Lauf 1'])('matches the existing draft "%s"', (eventName) => {
  const draft = buildDraftRace({ eventName, athletes: [ANA] });

  expect(planImport([LISTED_HEAT], [draft])).toMatchObject([{ action: 'skipUnchanged' }]);
});

it.each(['100m Heat 10', '100m', '200m Heat 1'])('does not match the existing draft "%s"', (eventName) => {
  expect(planImport([LISTED_HEAT], [buildDraftRace({ eventName })])).toMatchObject([{ action: 'create' }]);
});

it.each([
  ['a corrected name', [{ lane: 1, name: 'Anna' }]],
  ['a withdrawn athlete', [ANA, { lane: 2, name: 'Li' }]],
  ['an athlete in a lane that was Empty', [{ ...ANA, status: 'empty' as const }]],
])('updates a draft for %s', (_, athletes) => {
  expect(planImport([LISTED_HEAT], [buildDraftRace({ athletes })])).toMatchObject([
    { action: 'update', athletes: [ANA], existingRace: { id: 'race-1' } },
  ]);
});

it('skips a recorded race whose names differ', () => {
  expect(planImport([LISTED_HEAT], [buildRaceRecord()])).toMatchObject([{ action: 'skipRecorded' }]);
});

it('skips a heat that exists both as a draft and as a recorded race', () => {
  const races = [buildDraftRace({ createdAt: 1 }), buildRaceRecord({ id: 'race-2', createdAt: 2 })];

  expect(planImport([LISTED_HEAT], races)).toMatchObject([{ action: 'skipRecorded' }]);
});
