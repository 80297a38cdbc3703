export const launch = {
  goToProjects: 'Go to projects',
  loadFailed: {
    title: 'Your races could not be opened',
    message: 'The phone’s storage did not respond. Nothing has been changed or deleted.',
  },
  unreadable: {
    title_one: '{{count}} record could not be read',
    title_other: '{{count}} records could not be read',
    message: 'Everything else is here. The damaged data and its videos are kept on this phone, untouched.',
  },
  recovered: {
    title: 'Recording recovered',
    message: 'The app closed while recording {{eventName}}. The video was saved up to that point.',
  },
  lost: {
    title: 'Recording lost',
    message:
      'The app closed while recording {{eventName}}, before the video could be saved. The race is as it was before.',
  },
  unsaved: {
    title: 'Recording not saved yet',
    message:
      'The video of {{eventName}} is still on this phone, but could not be saved. Open the race to try again.',
  },
  openRace: 'Open race',
  notFound: {
    title: 'Nothing here',
    message: 'This project or race does not exist. It may have been deleted.',
  },
  unexpectedError: {
    title: 'Something went wrong',
    message: 'Your saved races and videos are safe.',
  },
};
