export const camera = {
  close: 'Close camera',
  starting: 'Starting the camera…',
  spaceLeft: '{{minutes}} min of space',
  record: 'Record',
  stop: 'Stop recording',
  recordingTime: 'Recording, {{time}}',
  turnAudioOff: 'Turn sound off',
  turnAudioOn: 'Turn sound on',
  zoom: 'Zoom, {{zoom}}×',
  focusOnLine: 'Focus on the line',
  preview: 'Camera picture',
  line: {
    width: 'Line width',
    move: 'Move the finish line',
    rotate: 'Rotate the finish line',
  },
  start: {
    label: 'Start',
    hint: 'Tap on the flash or flag',
    done: 'Start set',
  },
  tip: {
    title: 'Where to stand',
    message: 'Raised, in line with the finish, on a tripod. Then drag the line onto the painted one.',
    dismiss: 'Dismiss tip',
  },
  permission: {
    title: 'Allow the camera',
    message: 'Finishframe films the finish and records the sound of the start. Videos stay on this phone.',
  },
  cameraDenied: {
    title: 'Camera access is off',
    message: 'Finishframe needs the camera to film the finish. Allow it in settings, then come back.',
  },
  microphoneDenied: {
    title: 'Microphone access is off',
    message: 'The sound of the gun helps you find the start. Allow it in settings, or record without it.',
    recordWithoutAudio: 'Record without audio',
  },
  noCamera: {
    title: 'No camera found',
    message: 'This device has no back camera that Finishframe can use. The race is kept as it is.',
  },
  cameraFailed: {
    title: 'The camera did not start',
    message: 'Close other apps that use the camera, then try again.',
  },
  notice: {
    dismiss: 'Dismiss',
    interrupted: 'A call or another app is using the camera or the microphone.',
    lowStorage: 'Storage is low: {{megabytes}} MB left. If it fills up, the recording stops and is saved.',
    storageFull: 'Storage is full. Free up some space to record.',
    rateFallback: 'This camera cannot record {{requestedFps}} fps. It will record {{fps}} fps.',
    startFailed: 'The recording did not start. Tap Record again.',
    lost: 'The recording was lost before any picture was saved. The race is as it was before.',
  },
  saving: 'Saving the video…',
  saved: {
    interrupted: 'The recording was interrupted. The video is saved up to that point.',
    sizeLimit: 'Storage is full. The video is saved up to that point.',
    lowFrameRate: 'Recorded at {{fps}} fps instead of {{requestedFps}} fps.',
  },
  saveFailed: {
    title: 'Not saved yet',
    message: 'The video is still on this phone. Check the free space, then try again.',
    discard: 'Discard recording',
  },
  discard: {
    title: 'Discard this recording?',
    message: 'The video is deleted for good. The race stays as it was before.',
    confirm: 'Discard',
  },
  reRecord: {
    title: 'Record this race again?',
    message: 'The current video, its marks and its bookmarks are deleted once the new video is saved.',
    confirm: 'Record again',
  },
};
