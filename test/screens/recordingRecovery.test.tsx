import { screen } from '@testing-library/react-native';

import { buildDraftRace, buildFinishLine, buildFrameTable } from '../builders';
import { renderApp } from '../renderApp';
import { createSeededServices } from '../testServices';

it.each([
  ['Recording recovered', { frameTable: buildFrameTable() }, false],
  ['Recording lost', { frameTable: undefined }, false],
  ['Recording not saved yet', { frameTable: buildFrameTable() }, true],
])('shows "%s" at the launch after a kill', async (title, content, shouldFailRead) => {
  const pendingRecording = { videoUri: 'pending.mp4', finishLine: buildFinishLine() };
  const services = await createSeededServices({ races: [buildDraftRace({ pendingRecording })] });
  services.videoFiles.files.set('pending.mp4', { sizeBytes: 10e6, ...content });
  services.videoFiles.shouldFailRead = () => shouldFailRead;

  await renderApp(services);

  expect(screen.getByText(title)).toBeOnTheScreen();
});
