import { buildDraftRace } from '../../../test/builders';
import { groupRacesByEvent, validateEventName } from '../eventGroups';

function groupEventNames(eventNames: string[]) {
  const races = eventNames.map((eventName, index) => buildDraftRace({ eventName, createdAt: index }));
  return groupRacesByEvent(races).map((group) => [group.name, group.races.map((race) => race.eventName)]);
}

it('ignores case and orders heats by number', () => {
  expect(groupEventNames(['100m Heat 10', '100M heat 2'])).toEqual([
    ['100m', ['100M heat 2', '100m Heat 10']],
  ]);
});

it.each([
  '100m Serie 2',
  '100m Lauf 2',
  '100m Vorlauf 2',
  '100m - Heat 2',
  '100m  Heat2',
  '100m (Heat 2)',
  '100m 2. Lauf',
  '100m 2.ª serie',
])('puts "%s" in the group 100m', (eventName) => {
  expect(groupEventNames([eventName])).toEqual([['100m', [eventName]]]);
});

it('keeps names that end in another word or number apart', () => {
  const groups = groupEventNames(['100m Heat 1', '100m Year 7', '100m Year 8', '100m Final']);

  expect(groups.map(([name]) => name)).toEqual(['100m', '100m Year 7', '100m Year 8', '100m Final']);
});

it('does not take the end of a longer word for a heat word', () => {
  expect(groupEventNames(['Staffellauf 2'])).toEqual([['Staffellauf 2', ['Staffellauf 2']]]);
});

describe('validateEventName', () => {
  it('does not count the heat suffix', () => {
    expect(validateEventName(`${'W'.repeat(60)} Heat 2`)).toBeUndefined();
  });

  it('rejects 61 code points before the heat suffix', () => {
    expect(validateEventName(`${'W'.repeat(61)} Heat 2`)).toBe('tooLong');
  });

  it('accepts a name that is only a heat', () => {
    expect(validateEventName('Heat 2')).toBeUndefined();
  });

  it('requires a name', () => {
    expect(validateEventName(' ')).toBe('required');
  });
});
