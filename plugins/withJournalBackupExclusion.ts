import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';

import { JOURNAL_DIRECTORY } from '../lib/domain/storagePaths';

const EXCLUSION_SOURCE = `    do {
      var journalDirectory = URL.documentsDirectory.appendingPathComponent("${JOURNAL_DIRECTORY}", isDirectory: true)
      try FileManager.default.createDirectory(at: journalDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try journalDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup on the journal directory failed: %@", error.localizedDescription)
    }`;

/**
 * Excludes the database and the photos from iCloud backup at every launch, since expo-file-system
 * has no API for it. Prebuild fails if a new template lacks the anchor.
 */
export default function withJournalBackupExclusion(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'journal-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
}
