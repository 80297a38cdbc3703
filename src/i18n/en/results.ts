export const results = {
  title: 'Results',
  table: {
    rank: 'Place',
    lane: 'Lane',
    athlete: 'Athlete',
    time: 'Time',
    rowHint: 'Opens the video at this finish',
    laneMenu: 'Status of lane {{lane}}',
    emptyLanes: 'Empty lanes',
  },
  winner: {
    label: 'Winning frame: {{names}}',
    unavailable: 'No picture of this frame',
  },
  noMarks: {
    title: 'No finishes marked yet',
    message: 'Step to the frame where an athlete reaches the line, then tap their lane.',
    action: 'Mark finishes',
  },
  start: {
    frame: 'Start set on frame {{frameIndex}}.',
    tapped: 'Start tapped while recording, so times are approximate.',
    notSet: 'Start not set, so times count from the beginning of the video.',
    show: 'Show',
    set: 'Set start',
  },
  closeTie_one:
    'Lanes {{leadingLane}} and {{trailingLane}} tie at {{time}}. Lane {{leadingLane}} is one frame ahead.',
  closeTie_other:
    'Lanes {{leadingLane}} and {{trailingLane}} tie at {{time}}. Lane {{leadingLane}} is {{count}} frames ahead.',
  laneStatus: {
    none: 'Competed',
    noneMarked: 'Placed by the mark on frame {{frameIndex}}.',
    noneUnmarked: 'Listed as DNF until the lane is marked.',
    dns: 'Did not start (DNS)',
    dq: 'Disqualified (DQ)',
    empty: 'Empty lane',
    dnsUnmarked: 'Listed without a place or a time.',
    dnsMarked: 'No place or time. The mark is kept, in case you change this back.',
    dqUnmarked: 'Listed without a place or a time.',
    dqMarked: 'The others move up. The finish frame stays in the report.',
    emptyUnmarked: 'Left out of the results.',
    emptyMarked: 'Left out of the results. The mark is kept, in case you change this back.',
  },
  history: {
    title: 'Review history',
    empty: 'This race has not been opened for review yet.',
    noChanges: 'No changes',
    marksChanged_one: '{{count}} mark changed',
    marksChanged_other: '{{count}} marks changed',
    showAll: 'Show all {{sessionCount}}',
  },
  actions: {
    markReviewed: 'Mark reviewed',
    nextHeat: 'Next heat',
    repeat: 'Repeat',
    repeatHint: 'Records another heat with the same athletes',
    exportPdf: 'Export PDF',
    saveVideo: 'Save video',
    share: 'Share',
  },
  progress: {
    frameImages: 'Finish frame {{imageNumber}} of {{imageCount}}',
    preparingPdf: 'Opening the video',
    printing: 'Creating the PDF',
    savingVideo: 'Saving the video',
    sharingVideo: 'Sharing the video',
  },
  share: {
    pdf: 'PDF report',
    pdfDescription: 'The table and every finish frame',
    video: 'Video',
    videoDescription: 'The whole recording, without the line',
    text: 'Results as text',
    textDescription: 'A short list to paste into a message',
  },
  videoSaved: 'Video saved to your photo library.',
  missingFrameImages_one: '{{count}} finish frame could not be read. The PDF still has every result.',
  missingFrameImages_other: '{{count}} finish frames could not be read. The PDF still has every result.',
  problem: {
    pdfFailed: {
      title: 'The PDF could not be created',
      message: 'Your results are safe. Check the free space on this phone, then try again.',
    },
    shareFailed: {
      title: 'Sharing did not start',
      message: 'Nothing was sent. Close any other share window, then try again.',
    },
    saveFailed: {
      title: 'The video was not saved',
      message: 'It is still here in Finishframe. Check the free space on this phone, then try again.',
    },
    photosDenied: {
      title: 'Allow adding to your photos',
      message:
        'To save the video, let Finishframe add to your photo library in the system settings. It never looks at your photos. You can still share the PDF or the video.',
    },
    videoMissing: {
      title: 'Video not found',
      message:
        'The recording is no longer on this phone. You can still share the results as a PDF or as text.',
    },
  },
};
