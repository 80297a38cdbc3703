import { addBookmark } from '@/logic/bookmarks';
import { clearLaneMark, setLaneMark, setRaceStart } from '@/logic/laneMarks';
import type { RecordedRace } from '@/logic/types';

import { buildFramePosition, buildLaneMarks, buildRaceRecord } from '../../../test/builders';
import { launchStores } from '../../../test/launchStores';
import { createSeededServices } from '../../../test/testServices';
import { createReviewStore } from '../reviewStore';

async function openVisit(overrides: Partial<RecordedRace> = {}) {
  const services = await createSeededServices({ races: [buildRaceRecord(overrides)] });
  const { library } = await launchStores(services);
  const review = createReviewStore(library, services, 'race-1');
  await review.openSession();
  return {
    services,
    library,
    review,
    markLane: (lane: number, frameIndex: number) =>
      review.applyEdit({ kind: 'laneMark', lane }, (race) =>
        setLaneMark(race, { lane, position: buildFramePosition(frameIndex) }),
      ),
    /** As the next launch reads it, without the visit having been closed. */
    async readRace() {
      const race = (await launchStores(services)).library.getState().races.get('race-1');
      if (!race || race.status === 'draft') throw new Error('race-1 is not a recorded race');
      return race;
    },
  };
}

describe('the review session', () => {
  it('is on record with its count when the app is killed', async () => {
    const { markLane, readRace } = await openVisit();

    await markLane(3, 600);

    expect((await readRace()).reviewSessions).toEqual([
      { id: 'id-1', openedAt: expect.any(Number), marksChanged: 1 },
    ]);
  });

  it('counts sets, moves and clears, and no rejection, repeat or start', async () => {
    const { review, markLane, readRace } = await openVisit({ startFrameIndex: 60 });

    await markLane(3, 600);
    await markLane(3, 600);
    await markLane(3, 601);
    await markLane(3, 10);
    await review.applyEdit({ kind: 'laneMark', lane: 3 }, (race) => clearLaneMark(race, 3));
    await review.applyEdit({ kind: 'start' }, (race) => setRaceStart(race, buildFramePosition(61)));

    expect((await readRace()).reviewSessions).toMatchObject([{ marksChanged: 3 }]);
  });

  it('keeps a reviewed race reviewed', async () => {
    const { review, readRace } = await openVisit({ status: 'reviewed' });

    await review.closeSession();

    expect(await readRace()).toMatchObject({
      status: 'reviewed',
      reviewSessions: [{ closedAt: expect.any(Number) }],
    });
  });

  it('displaces the oldest of 20 empty sessions, and no session that changed a mark', async () => {
    const reviewSessions = Array.from({ length: 21 }, (_, index) => ({
      id: `old-${index}`,
      openedAt: index,
      marksChanged: index === 0 ? 8 : 0,
    }));
    const { readRace } = await openVisit({ reviewSessions });

    const sessionIds = (await readRace()).reviewSessions.map(({ id }) => id);

    expect(sessionIds).toEqual(['old-0', ...reviewSessions.slice(2).map(({ id }) => id), 'id-1']);
  });
});

it('stores every one of several marks tapped before the first write ends', async () => {
  const { markLane, readRace } = await openVisit();

  await Promise.all([markLane(5, 612), markLane(6, 612), markLane(3, 600)]);

  expect((await readRace()).laneMarks).toEqual(buildLaneMarks({ 3: 600, 5: 612, 6: 612 }));
});

describe('undo', () => {
  it('reverts marks newest first, also for two taps at once', async () => {
    const { review, markLane, readRace } = await openVisit();
    await Promise.all([markLane(3, 600), markLane(3, 605), markLane(5, 612)]);

    await Promise.all([review.undoEdit(), review.undoEdit()]);

    expect((await readRace()).laneMarks).toEqual(buildLaneMarks({ 3: 600 }));
  });

  it('restores the status that a mark cleared', async () => {
    const { review, markLane, readRace } = await openVisit({
      athletes: [{ lane: 1, name: '', status: 'dns' }],
    });
    await markLane(1, 600);

    await review.undoEdit();

    expect((await readRace()).athletes).toEqual([{ lane: 1, name: '', status: 'dns' }]);
  });

  it('restores a tapped start with its method', async () => {
    const { review, readRace } = await openVisit({ startFrameIndex: 70, startMethod: 'tapped' });
    await review.applyEdit({ kind: 'start' }, (race) => setRaceStart(race, buildFramePosition(60)));

    await review.undoEdit();

    expect(await readRace()).toMatchObject({
      startMethod: 'tapped',
      startFrameIndex: 70,
      startTimeTicks: 700,
    });
  });

  it('removes a new bookmark and keeps the race reviewed', async () => {
    const { review, readRace } = await openVisit({ status: 'reviewed' });
    const bookmark = { id: 'bookmark-1', label: '', position: buildFramePosition(300) };
    await review.applyEdit({ kind: 'bookmark' }, (race) => addBookmark(race, bookmark));

    await review.undoEdit();

    expect(await readRace()).toMatchObject({ status: 'reviewed', bookmarks: [] });
  });

  it('turns a race that was reviewed since the mark back to recorded', async () => {
    const { review, library, markLane, readRace } = await openVisit();
    await markLane(3, 600);
    await library.editRecordedRace('race-1', (race) => ({
      ok: true,
      record: { ...race, status: 'reviewed' },
    }));

    await review.undoEdit();

    expect(await readRace()).toMatchObject({ status: 'recorded', laneMarks: [] });
  });

  it('does not discard a lane status that another screen has set since', async () => {
    const { review, library, markLane, readRace } = await openVisit({ laneCount: 1 });
    await markLane(1, 600);
    const athletes = [{ lane: 1, name: '', status: 'dq' as const }];
    await library.editRecordedRace('race-1', (race) => ({ ok: true, record: { ...race, athletes } }));

    await review.undoEdit();

    expect((await readRace()).athletes).toEqual(athletes);
  });

  it('has no entry for an edit whose write failed', async () => {
    const { services, review, markLane } = await openVisit();
    services.keyValueStore.shouldFailWrite = () => true;

    await markLane(3, 600);

    expect(review.getState().undoEntries).toEqual([]);
  });

  it('keeps its entry when its own write fails', async () => {
    const { services, review, markLane } = await openVisit();
    await markLane(3, 600);
    services.keyValueStore.shouldFailWrite = () => true;

    await review.undoEdit();

    expect(review.getState().undoEntries).toHaveLength(1);
  });
});
