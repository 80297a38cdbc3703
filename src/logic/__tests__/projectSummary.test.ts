import { buildDraftRace, buildFinishLine, buildProject, buildRaceRecord } from '../../../test/builders';
import { countRaces, summarizeProjects } from '../projectSummary';

it('orders projects by date, newest first', () => {
  const projects = [
    buildProject({ id: 'may', date: '2027-05-18', createdAt: 3 }),
    buildProject({ id: 'december', date: '2026-12-31', createdAt: 2 }),
    buildProject({ id: 'june', date: '2027-06-12', createdAt: 1 }),
  ];

  expect(summarizeProjects(projects, []).map(({ project }) => project.id)).toEqual([
    'june',
    'may',
    'december',
  ]);
});

it('orders projects of one date by createdAt, newest first', () => {
  const projects = [buildProject({ id: 'older', createdAt: 1 }), buildProject({ id: 'newer', createdAt: 2 })];

  expect(summarizeProjects(projects, []).map(({ project }) => project.id)).toEqual(['newer', 'older']);
});

it('counts only the races of each project, by status', () => {
  const projects = [buildProject({ createdAt: 2 }), buildProject({ id: 'project-2', createdAt: 1 })];
  const races = [
    buildDraftRace(),
    buildRaceRecord({ id: 'race-2', status: 'reviewed' }),
    buildRaceRecord({ id: 'race-3', projectId: 'project-2' }),
  ];

  expect(summarizeProjects(projects, races).map(({ raceCounts }) => raceCounts)).toEqual([
    { draft: 1, recorded: 0, reviewed: 1, total: 2, videos: 1 },
    { draft: 0, recorded: 1, reviewed: 0, total: 1, videos: 1 },
  ]);
});

it('counts a recording that is not saved yet as a video', () => {
  const pendingRecording = { videoUri: 'pending.mp4', finishLine: buildFinishLine() };

  expect(countRaces([buildDraftRace({ pendingRecording })]).videos).toBe(1);
});
