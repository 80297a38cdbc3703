import { fireEvent, screen } from '@testing-library/react-native';

import { buildAthletes, SPECIAL_NAMES } from '../athleteNames';
import { buildDraftRace, buildLaneMarks } from '../builders';
import { readStoredRace, renderApp } from '../renderApp';
import { readScreenRows, renderResults } from '../renderResults';
import { createSeededServices } from '../testServices';

const TIE_AT_240_FPS = {
  fps: 240,
  timescale: 2400,
  laneMarks: buildLaneMarks({ 2: 2402, 3: 2401 }, { timescale: 2400, ticksPerFrame: 10 }),
};

type User = Awaited<ReturnType<typeof renderResults>>['user'];

async function selectLaneStatus(user: User, lane: number, label: string): Promise<void> {
  await user.press(screen.getByRole('button', { name: `Status of lane ${lane}` }));
  await user.press(screen.getByRole('radio', { name: label }));
}

function layOutWinnerFrame(): void {
  fireEvent(screen.getByTestId('winner-frame'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 152 } },
  });
}

describe('the table', () => {
  it('ranks the marked lanes and lists an unmarked lane last', async () => {
    await renderResults();

    expect(readScreenRows()).toEqual([
      ['1', '3', 'Amara', '10.00'],
      ['2', '2', 'Lena', '10.20', '+0.20'],
      ['DNF', '1', 'Maya', '—'],
    ]);
  });

  it('follows the frame precision setting', async () => {
    await renderResults({}, { settings: { precision: 'frame' } });

    expect(readScreenRows()[1]).toEqual(['2', '2', 'Lena', '10 s + 12 f', '+12 f']);
  });

  it('says that one frame separates two tied lanes', async () => {
    await renderResults(TIE_AT_240_FPS);

    expect(screen.getByText('Lanes 3 and 2 tie at 10.01. Lane 3 is one frame ahead.')).toBeOnTheScreen();
  });

  it('shows names literally', async () => {
    await renderResults({ athletes: buildAthletes(SPECIAL_NAMES), laneMarks: [] });

    expect(readScreenRows().map((texts) => texts[2])).toEqual(SPECIAL_NAMES);
  });

  it('opens Review on the frame of a row', async () => {
    const { user } = await renderResults();

    await user.press(screen.getByRole('button', { name: 'Place 2, Lane 2, Lena, 10.20, +0.20' }));

    expect(await screen.findByTestId('frame-readout')).toHaveTextContent('Frame 612');
  });

  it('leads to Review when no lane is marked', async () => {
    const { user, getPathname } = await renderResults({ laneMarks: [] });

    await user.press(screen.getByRole('button', { name: 'Mark finishes' }));

    expect(getPathname()).toBe('/races/race-1/review');
  });

  it.each([
    ['frame', 'Start set on frame 60.'],
    ['tapped', 'Start tapped while recording, so times are approximate.'],
    ['notSet', 'Start not set, so times count from the beginning of the video.'],
  ] as const)('describes the start method %s', async (startMethod, expected) => {
    await renderResults({ startFrameIndex: 60, startMethod });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows the not-found state for a race without a recording', async () => {
    await renderApp(await createSeededServices({ races: [buildDraftRace()] }), '/races/race-1/results');

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});

describe("the winner's frame", () => {
  it('is the frame of the winning mark', async () => {
    await renderResults();
    layOutWinnerFrame();

    expect(await screen.findByTestId('winner-image')).toHaveProp('source', {
      uri: 'data:image/jpeg;base64,frame600',
    });
  });

  it('names every athlete with rank 1', async () => {
    await renderResults(TIE_AT_240_FPS);

    expect(screen.getByRole('button', { name: 'Winning frame: Amara · Lena' })).toBeOnTheScreen();
  });

  it("does not show the previous winner's frame while the next one loads", async () => {
    const { user, services } = await renderResults();
    layOutWinnerFrame();
    await screen.findByTestId('winner-image');
    services.frameImages.waitForDecoder = () => new Promise(() => undefined);

    await selectLaneStatus(user, 3, 'Disqualified (DQ)');

    expect(screen.queryByTestId('winner-image')).toBeNull();
  });

  it('is a placeholder above the whole table when the video is missing', async () => {
    await renderResults({}, { prepareServices: ({ videoFiles }) => videoFiles.files.clear() });

    expect(await screen.findByText('No picture of this frame')).toBeOnTheScreen();
    expect(readScreenRows()).toHaveLength(3);
  });
});

describe('lane status', () => {
  it.each([
    ['Disqualified (DQ)', ['1 2', 'DQ 3', 'DNF 1']],
    ['Did not start (DNS)', ['1 2', 'DNF 1', 'DNS 3']],
    ['Empty lane', ['1 2', 'DNF 1']],
  ])('moves the others up when the winner is set to %s', async (label, expected) => {
    const { user } = await renderResults();

    await selectLaneStatus(user, 3, label);

    expect(readScreenRows().map(([rank, lane]) => `${rank} ${lane}`)).toEqual(expected);
  });

  it.each(['Did not start (DNS)', 'Empty lane'])(
    'restores the time when %s is changed back',
    async (label) => {
      const { user } = await renderResults();
      await selectLaneStatus(user, 3, label);

      await selectLaneStatus(user, 3, 'Competed');

      expect(readScreenRows()[0]).toEqual(['1', '3', 'Amara', '10.00']);
    },
  );

  it('offers Mark reviewed again after a change to a reviewed race', async () => {
    const { user } = await renderResults({ status: 'reviewed' });

    await selectLaneStatus(user, 1, 'Did not start (DNS)');

    expect(screen.getByRole('button', { name: 'Mark reviewed' })).toBeOnTheScreen();
  });
});

describe('Mark reviewed', () => {
  it('stores the status in one tap', async () => {
    const { user, services } = await renderResults();

    await user.press(screen.getByRole('button', { name: 'Mark reviewed' }));

    expect(await readStoredRace(services)).toMatchObject({ status: 'reviewed' });
    expect(screen.getByTestId('reviewed-label')).toBeOnTheScreen();
  });

  it('reports a failed write and stays available', async () => {
    const { user, services } = await renderResults();
    services.keyValueStore.shouldFailWrite = () => true;

    await user.press(screen.getByRole('button', { name: 'Mark reviewed' }));

    expect(await screen.findByText(/That change was not saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mark reviewed' })).toBeOnTheScreen();
  });
});

it.each(['Next heat', 'Repeat'])('opens Camera in one tap on %s', async (name) => {
  const { user, getPathname } = await renderResults();

  await user.press(screen.getByRole('button', { name }));

  expect(getPathname()).toMatch(/^\/races\/id-\d+\/camera$/);
});

describe('Review history', () => {
  function buildSessions(changeCounts: number[]) {
    return changeCounts.map((marksChanged, index) => ({
      id: `session-${index}`,
      openedAt: new Date(2027, 5, 12, 14, index).getTime(),
      marksChanged,
    }));
  }

  it('lists the newest session first', async () => {
    await renderResults({ reviewSessions: buildSessions([8, 0]) });

    const [first, second] = screen.getAllByTestId('review-session');
    expect(first).toHaveTextContent(/^12 Jun 2027 14:01No changes$/);
    expect(second).toHaveTextContent(/^12 Jun 2027 14:008 marks changed$/);
  });

  it('shows more than five sessions on request', async () => {
    const { user } = await renderResults({ reviewSessions: buildSessions([1, 1, 1, 1, 1, 1, 1]) });
    expect(screen.getAllByTestId('review-session')).toHaveLength(5);

    await user.press(screen.getByRole('button', { name: 'Show all 7' }));

    expect(screen.getAllByTestId('review-session')).toHaveLength(7);
  });
});
