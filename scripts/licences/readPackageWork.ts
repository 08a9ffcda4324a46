import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ModuleInfo } from 'license-checker-rseidelsohn';

import type { SourceWork } from './createLicenceAsset';
import { getStandardText } from './standardText';

/** These packages name their copyright holder only in their source files. */
const META_PACKAGE_PATTERN = /^(@react-native\/|metro-)/;
const META = 'Meta Platforms, Inc. and affiliates';

/** license-checker reports the README of a package that has no licence file. */
function isLicenceFile(filePath: string | undefined): filePath is string {
  return filePath !== undefined && !/^readme/i.test(path.basename(filePath));
}

/** `packageId` is `name@version`, and `packageInfo` is license-checker's result for it. */
export function readPackageWork(packageId: string, packageInfo: ModuleInfo = {}): SourceWork {
  const { licenses: licence, licenseFile, noticeFile, publisher } = packageInfo;
  if (typeof licence !== 'string' || licence === 'UNKNOWN') {
    throw new Error(`licenses of ${packageId} is ${String(licence)}, expected an SPDX expression`);
  }
  const name = packageId.slice(0, packageId.lastIndexOf('@'));
  const notices = noticeFile === undefined ? [] : [readFileSync(noticeFile, 'utf8')];
  if (isLicenceFile(licenseFile)) {
    return { name, licence, texts: [readFileSync(licenseFile, 'utf8'), ...notices] };
  }

  const credit = META_PACKAGE_PATTERN.test(name) ? META : publisher;
  if (credit === undefined) {
    throw new Error(`${packageId} has neither a licence file nor an author`);
  }
  return { name, licence, credit, texts: [getStandardText(licence, credit), ...notices] };
}
