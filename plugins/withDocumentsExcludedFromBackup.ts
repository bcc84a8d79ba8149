import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const EXCLUSION_SOURCE = `\
    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(backupValues)`;

/** Inserts the exclusion at the start of the launch method. Throws if the anchor is missing. */
export function addBackupExclusion(appDelegateSource: string): string {
  return CodeGenerator.mergeContents({
    src: appDelegateSource,
    newSrc: EXCLUSION_SOURCE,
    anchor: /let delegate = ReactNativeDelegate\(\)/,
    offset: 0,
    tag: 'siskin-backup-exclusion',
    comment: '//',
  }).contents;
}

/** Keeps photos and PDFs out of iCloud backups, for which expo-file-system has no API. */
export const withDocumentsExcludedFromBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = addBackupExclusion(delegateConfig.modResults.contents);
    return delegateConfig;
  });
