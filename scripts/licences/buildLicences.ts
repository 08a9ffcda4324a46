import { writeFileSync } from 'node:fs';

import { runCommand } from '@/scripts/command';
import { exportBundles } from '@/scripts/exportBundles';

import { generateLicenceAsset, LICENCE_ASSET_PATH } from './generateLicenceAsset';

runCommand('build:licences', [], async () => {
  writeFileSync(LICENCE_ASSET_PATH, await generateLicenceAsset(exportBundles()));
  console.log(`Wrote ${LICENCE_ASSET_PATH}`);
});
