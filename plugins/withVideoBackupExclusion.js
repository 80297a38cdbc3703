const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The directory name must equal VIDEO_DIRECTORY_NAME in src/device/videoFiles.ts.
const EXCLUDE_VIDEO_DIRECTORY = `    var videoDirectory = FileManager.default
      .urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("videos", isDirectory: true)
    try? FileManager.default.createDirectory(at: videoDirectory, withIntermediateDirectories: true)
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? videoDirectory.setResourceValues(backupValues)`;

/**
 * Keeps the videos out of iCloud backups. Expo has no call for it, so the app delegate sets the flag at launch.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withVideoBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_VIDEO_DIRECTORY,
      tag: 'video-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
