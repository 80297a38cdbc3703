import { applyResultChanges } from './race';
import { findLaneMark } from './results';
import type {
  Athlete,
  FinishLine,
  FramePosition,
  LaneMark,
  RaceEdit,
  RecordedRace,
  Rejection,
} from './types';

type LaneMarkRejection = Rejection<'markBeforeStart' | 'laneOutOfRange'>;
type StartRejection = Rejection<'startAfterMark'> & { lane: number };

function isAbsent({ status }: Athlete): boolean {
  return status === 'dns' || status === 'empty';
}

/** A DNS or Empty lane can hold a mark, which counts again once that status is cleared. */
export function findActiveLaneMark(race: RecordedRace, athlete: Athlete): LaneMark | undefined {
  return isAbsent(athlete) ? undefined : findLaneMark(race, athlete.lane);
}

/** Sets or moves the lane's only mark. A lane that was DNS or Empty evidently ran, so that status is cleared. */
export function setLaneMark(
  race: RecordedRace,
  { lane, position }: { lane: number; position: FramePosition },
): RaceEdit<RecordedRace, LaneMarkRejection> {
  const athlete = race.athletes.find((candidate) => candidate.lane === lane);
  if (!athlete) return { ok: false, error: 'laneOutOfRange' };
  if (position.timeTicks < race.startTimeTicks) return { ok: false, error: 'markBeforeStart' };

  if (findActiveLaneMark(race, athlete)?.frameIndex === position.frameIndex)
    return { ok: true, record: race };

  const laneMarks = [...race.laneMarks.filter((mark) => mark.lane !== lane), { lane, ...position }].sort(
    (first, second) => first.lane - second.lane,
  );
  const athletes = isAbsent(athlete)
    ? race.athletes.map((other) => (other === athlete ? { lane, name: athlete.name } : other))
    : race.athletes;
  return { ok: true, record: applyResultChanges(race, { laneMarks, athletes }) };
}

export function clearLaneMark(race: RecordedRace, lane: number): RaceEdit<RecordedRace> {
  if (!findLaneMark(race, lane)) return { ok: true, record: race };
  const laneMarks = race.laneMarks.filter((mark) => mark.lane !== lane);
  return { ok: true, record: applyResultChanges(race, { laneMarks }) };
}

/** A rejection names the lane with the earliest mark. */
export function setRaceStart(
  race: RecordedRace,
  position: FramePosition,
): RaceEdit<RecordedRace, StartRejection> {
  const [earliestMark] = [...race.laneMarks].sort((first, second) => first.timeTicks - second.timeTicks);
  if (earliestMark && earliestMark.timeTicks < position.timeTicks) {
    return { ok: false, error: 'startAfterMark', lane: earliestMark.lane };
  }
  if (race.startMethod === 'frame' && race.startFrameIndex === position.frameIndex) {
    return { ok: true, record: race };
  }
  const record = applyResultChanges(race, {
    startMethod: 'frame',
    startFrameIndex: position.frameIndex,
    startTimeTicks: position.timeTicks,
    startOffsetMs: position.timeMs,
  });
  return { ok: true, record };
}

export function setFinishLine(race: RecordedRace, finishLine: FinishLine): RaceEdit<RecordedRace> {
  const fieldNames = ['x1', 'y1', 'x2', 'y2', 'widthPx'] as const;
  const isUnchanged = fieldNames.every((name) => race.finishLine[name] === finishLine[name]);
  return { ok: true, record: isUnchanged ? race : applyResultChanges(race, { finishLine }) };
}
