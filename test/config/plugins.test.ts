// Introspection skips the mods that write source files, so these two plugins run here.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import withJournalBackupExclusion from '@/plugins/withJournalBackupExclusion';
import withoutReleaseInternet from '@/plugins/withoutReleaseInternet';

const APP_DELEGATE = `  ) -> Bool {
    let delegate = ReactNativeDelegate()
    let factory = ExpoReactNativeFactory(delegate: delegate)`;

async function modifyAppDelegate(contents) {
  const { mods } = withJournalBackupExclusion({ name: 'Tickmark', slug: 'tickmark' });
  const { modResults } = await mods.ios.appDelegate({
    mods,
    modRequest: {},
    modResults: { contents },
  });
  return modResults.contents;
}

describe('withJournalBackupExclusion', () => {
  it('excludes the journal directory before React Native starts', async () => {
    expect(await modifyAppDelegate(APP_DELEGATE)).toMatch(
      /"journal".*createDirectory.*isExcludedFromBackup = true.*setResourceValues.*ReactNativeDelegate\(\)/s,
    );
  });

  it('changes nothing when prebuild runs again', async () => {
    const contents = await modifyAppDelegate(APP_DELEGATE);

    expect(await modifyAppDelegate(contents)).toBe(contents);
  });

  it('fails when the template lacks the anchor', async () => {
    await expect(modifyAppDelegate('class AppDelegate {}')).rejects.toThrow('Failed to match');
  });
});

describe('withoutReleaseInternet', () => {
  let platformProjectRoot;

  beforeEach(() => {
    platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'tickmark-android-'));
  });

  afterEach(() => rmSync(platformProjectRoot, { recursive: true }));

  it('removes INTERNET in the release manifest', async () => {
    const { mods } = withoutReleaseInternet({ name: 'Tickmark', slug: 'tickmark' });

    await mods.android.dangerous({ mods, modRequest: { platformProjectRoot } });

    const manifestPath = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
    expect(readFileSync(manifestPath, 'utf8')).toContain(
      '<uses-permission android:name="android.permission.INTERNET" tools:node="remove" />',
    );
  });
});
