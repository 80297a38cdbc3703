import { useState } from 'react';

import { useAppStores } from '@/hooks/useAppStores';
import { createCenteredLine, getInitialFraming, getOrientation } from '@/logic/cameraSetup';
import { isLineVisible, type Viewport } from '@/logic/finishLineEditing';
import type { FinishLine, RaceRecord } from '@/logic/types';
import { selectProjectRaces } from '@/store/libraryState';

export interface FramingControls {
  widthPx: number;
  zoom: number;
  getFinishLine(viewport: Viewport): FinishLine;
  setFinishLine(finishLine: FinishLine, viewport: Viewport): void;
  setWidthPx(widthPx: number): void;
  setZoom(zoom: number): void;
}

/** The finish line and the zoom being set up. A re-recording starts from the race's own. */
export function useFraming(race: RaceRecord, lineSourceRaceId: string | undefined): FramingControls {
  const { library, settings } = useAppStores();
  const [framing, setFraming] = useState(() =>
    getInitialFraming(
      selectProjectRaces(library.getState(), race.projectId),
      lineSourceRaceId ?? race.id,
      settings.getState().defaultLineWidth,
    ),
  );
  const { linesByOrientation, widthPx, zoom } = framing;

  return {
    widthPx,
    zoom,
    getFinishLine(viewport) {
      const line = linesByOrientation[getOrientation(viewport.frameRect)];
      // A line in the part of the frame that the screen crops could be neither seen nor dragged.
      return line && isLineVisible(line, viewport) ? { ...line, widthPx } : createCenteredLine(widthPx);
    },
    setFinishLine: (line, { frameRect }) =>
      setFraming((current) => ({
        ...current,
        linesByOrientation: { ...current.linesByOrientation, [getOrientation(frameRect)]: line },
      })),
    setWidthPx: (nextWidthPx) => setFraming((current) => ({ ...current, widthPx: nextWidthPx })),
    setZoom: (nextZoom) => setFraming((current) => ({ ...current, zoom: nextZoom })),
  };
}
