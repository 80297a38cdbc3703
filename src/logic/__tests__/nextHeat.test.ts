import { buildDraftRace, buildRaceRecord } from '../../../test/builders';
import { createBlankHeat, createNextHeatName, createRepeatedHeat, findNextDraft } from '../nextHeat';

describe('findNextDraft', () => {
  /** The races are created in the given order. `recordedNames` starts with the current race. */
  function findNextName(eventNames: string[], recordedNames: [string, ...string[]]): string | undefined {
    const races = eventNames.map((eventName, createdAt) => {
      const buildRace = recordedNames.includes(eventName) ? buildRaceRecord : buildDraftRace;
      return buildRace({ id: eventName, eventName, createdAt });
    });
    const [currentName] = recordedNames;
    return findNextDraft(buildRaceRecord({ id: currentName, eventName: currentName }), races)?.eventName;
  }

  it('orders heats by number, not by creation', () => {
    expect(findNextName(['A Heat 10', 'A Heat 1', 'A Heat 2'], ['A Heat 1'])).toBe('A Heat 2');
  });

  it('passes over a recorded heat', () => {
    expect(findNextName(['A Heat 1', 'A Heat 2', 'A Heat 3'], ['A Heat 1', 'A Heat 2'])).toBe('A Heat 3');
  });

  it('prefers a later heat to a postponed one', () => {
    expect(findNextName(['A Heat 1', 'A Heat 2', 'A Heat 3'], ['A Heat 2'])).toBe('A Heat 3');
  });

  it('returns to a postponed heat before it leaves the event', () => {
    expect(findNextName(['A Heat 1', 'A Heat 2', 'B Heat 1'], ['A Heat 2'])).toBe('A Heat 1');
  });

  it('continues with the next event', () => {
    expect(findNextName(['A Heat 1', 'B Heat 1', 'C Heat 1'], ['A Heat 1'])).toBe('B Heat 1');
  });

  it('does not go back to an earlier event', () => {
    expect(findNextName(['A Heat 1', 'B Heat 1'], ['B Heat 1'])).toBeUndefined();
  });
});

describe('createNextHeatName', () => {
  it.each([
    ['100m Heat 2', '100m Heat 3'],
    ['100m - heat #9', '100m - heat #10'],
    ['50m Freistil Lauf 1', '50m Freistil Lauf 2'],
    ['Heat 4', 'Heat 5'],
    ['Flying 30s', 'Flying 30s Heat 2'],
    ['100m Year 7', '100m Year 7 Heat 2'],
    ['100m (Heat 1)', '100m (Heat 2)'],
    ['100m 1. Lauf', '100m 2. Lauf'],
  ])('follows "%s" with "%s"', (eventName, expectedName) => {
    expect(createNextHeatName(eventName, [eventName], 'Heat')).toBe(expectedName);
  });

  it('numbers the heat after the highest of its event, in any spelling', () => {
    const existingNames = ['100m Heat 1', '100M Serie 4', '200m Heat 9'];

    expect(createNextHeatName('100m Heat 1', existingNames, 'Heat')).toBe('100m Heat 5');
  });

  it('keeps an event name of the maximum length whole, so that the heat stays in its group', () => {
    expect(createNextHeatName('W'.repeat(60), [], 'Heat')).toBe(`${'W'.repeat(60)} Heat 2`);
  });
});

describe('the details of a new heat', () => {
  const race = buildRaceRecord({
    requestedFps: 240,
    fps: 60,
    athletes: [
      { lane: 1, name: '', status: 'empty' },
      { lane: 2, name: 'Ana', status: 'dns' },
      { lane: 3, name: 'Li', status: 'dq' },
    ],
  });

  it('carries the lane count and the requested rate into a blank heat', () => {
    expect(createBlankHeat(race, '100m Heat 2')).toEqual({
      eventName: '100m Heat 2',
      requestedFps: 240,
      athletes: [1, 2, 3].map((lane) => ({ lane, name: '' })),
    });
  });

  it('keeps names and Empty lanes in a repeat, but not DNS or DQ', () => {
    expect(createRepeatedHeat(race, '100m Heat 2').athletes).toEqual([
      { lane: 1, name: '', status: 'empty' },
      { lane: 2, name: 'Ana' },
      { lane: 3, name: 'Li' },
    ]);
  });
});
