import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderResults } from '../renderResults';
import type { TestServices } from '../testServices';

const VIDEO_FILE_URI = 'file:///documents/videos/race-1.mp4';

const getButton = (name: string) => screen.getByRole('button', { name });

/** Holds every later frame request until the returned function is called. */
function pauseDecoder({ frameImages }: TestServices): () => Promise<void> {
  let resolveDecoder: () => void;
  const decoder = new Promise<void>((resolve) => {
    resolveDecoder = resolve;
  });
  frameImages.waitForDecoder = () => decoder;
  return () => act(async () => resolveDecoder());
}

describe('Export PDF', () => {
  it('shares the printed file under a readable name', async () => {
    const { user, services } = await renderResults({ eventName: '4x100 A/B' });

    await user.press(getButton('Export PDF'));

    expect(services.shareSheet.sharedPdfs).toEqual([
      { fileUri: 'file:///cache/Print/1.pdf', fileName: '4x100 A-B - 2027-06-12 - Summer Sports Day.pdf' },
    ]);
  });

  it("prints in the app's language", async () => {
    const { user, services } = await renderResults({}, { settings: { language: 'es' } });

    await user.press(getButton('Crear PDF'));

    expect(services.pdfPrinter.printedPdfs[0]?.html).toContain('Fotogramas de llegada');
  });

  it('shows progress until the share sheet opens', async () => {
    const { user, services } = await renderResults();
    const resumeDecoder = pauseDecoder(services);

    await user.press(getButton('Export PDF'));
    expect(screen.getByText('Finish frame 1 of 2')).toBeOnTheScreen();
    await resumeDecoder();

    expect(screen.queryByTestId('export-progress')).toBeNull();
  });

  it.each(['Status of lane 3', 'Mark reviewed'])('disables %s while it runs', async (buttonName) => {
    const { user, services } = await renderResults();
    pauseDecoder(services);

    await user.press(getButton('Export PDF'));

    expect(getButton(buttonName)).toBeDisabled();
  });

  it('exports once for a double tap', async () => {
    const { services } = await renderResults();
    const button = getButton('Export PDF');

    // One `act` scope, so that the second tap arrives before the button is rendered as disabled.
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(services.pdfPrinter.printedPdfs).toHaveLength(1);
    expect(services.shareSheet.sharedPdfs).toHaveLength(1);
  });

  it.each(['Cancel', 'Next heat', 'Back'])('opens no share sheet after %s', async (buttonName) => {
    const { user, services } = await renderResults();
    const resumeDecoder = pauseDecoder(services);
    await user.press(getButton('Export PDF'));

    await user.press(getButton(buttonName));
    await resumeDecoder();

    expect(services.shareSheet.sharedPdfs).toEqual([]);
  });

  it('shares the PDF and says so when a frame could not be read', async () => {
    const { user, services } = await renderResults();
    services.frameImages.shouldFailFrame = (frameIndex) => frameIndex === 612;

    await user.press(getButton('Export PDF'));

    expect(
      screen.getByText('1 finish frame could not be read. The PDF still has every result.'),
    ).toBeOnTheScreen();
    expect(services.shareSheet.sharedPdfs).toHaveLength(1);
  });

  it('offers Retry when printing fails', async () => {
    const { user, services } = await renderResults();
    jest.spyOn(services.pdfPrinter, 'waitForRenderer').mockRejectedValueOnce(new Error('Disk full'));
    await user.press(getButton('Export PDF'));
    expect(screen.getByText('The PDF could not be created')).toBeOnTheScreen();

    await user.press(getButton('Retry'));

    expect(services.shareSheet.sharedPdfs).toHaveLength(1);
  });
});

describe('Save video', () => {
  it('adds the file to the photo library and confirms it', async () => {
    const { user, services } = await renderResults();

    await user.press(getButton('Save video'));

    expect(services.photoLibrary.addedFileUris).toEqual([VIDEO_FILE_URI]);
    expect(screen.getByText('Video saved to your photo library.')).toBeOnTheScreen();
  });

  it('leads to the system settings when the permission is denied', async () => {
    const { user, services } = await renderResults();
    services.photoLibrary.isPermissionGranted = false;
    await user.press(getButton('Save video'));

    await user.press(getButton('Open settings'));

    expect(services.system.openSettingsCount).toBe(1);
  });

  it('says that a missing video was not found', async () => {
    const { user, services } = await renderResults();
    services.videoFiles.files.clear();

    await user.press(getButton('Save video'));

    expect(screen.getByText('Video not found')).toBeOnTheScreen();
  });

  it('reports a failed save', async () => {
    const { user, services } = await renderResults();
    services.photoLibrary.shouldFail = true;

    await user.press(getButton('Save video'));

    expect(screen.getByText('The video was not saved')).toBeOnTheScreen();
  });
});

describe('Share', () => {
  async function shareAs(choice: string, prepareServices?: (services: TestServices) => void) {
    const { user, services } = await renderResults({}, { prepareServices });
    await user.press(getButton('Share'));
    await user.press(getButton(choice));
    return services.shareSheet;
  }

  it('shares the PDF', async () => {
    expect((await shareAs('PDF report')).sharedPdfs).toHaveLength(1);
  });

  it('shares the video under a readable name', async () => {
    expect((await shareAs('Video')).sharedVideos).toEqual([
      { fileUri: VIDEO_FILE_URI, fileName: '100m Heat 1 - 2027-06-12 - Summer Sports Day.mp4' },
    ]);
  });

  it('shares the original video when a copy would leave under 500 MB free', async () => {
    const { sharedVideos } = await shareAs('Video', ({ videoFiles }) => {
      videoFiles.freeBytes = 509e6;
    });

    expect(sharedVideos).toEqual([{ fileUri: VIDEO_FILE_URI, fileName: undefined }]);
  });

  it('says that a missing video was not found', async () => {
    await shareAs('Video', ({ videoFiles }) => videoFiles.files.clear());

    expect(screen.getByText('Video not found')).toBeOnTheScreen();
  });

  it('shares the text list without the video', async () => {
    const { sharedTexts } = await shareAs('Results as text', ({ videoFiles }) => videoFiles.files.clear());

    expect(sharedTexts).toEqual([expect.stringContaining('1 · Lane 3 · Amara · 10.00')]);
  });

  it.each(['PDF report', 'Video', 'Results as text'])(
    'reports a share sheet that fails for %s',
    async (choice) => {
      await shareAs(choice, ({ shareSheet }) => {
        shareSheet.shouldFail = true;
      });

      expect(screen.getByText('Sharing did not start')).toBeOnTheScreen();
    },
  );
});
