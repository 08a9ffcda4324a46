// Exports the iOS and Android release bundles. Fails unless both are Hermes bytecode that is free
// of development code, and the licence asset matches what they contain.
import { readFileSync } from 'node:fs';

import { runCommand } from './command';
import { exportBundles } from './exportBundles';
import { findBundleErrors } from './findBundleErrors';
import { generateLicenceAsset, LICENCE_ASSET_PATH } from './licences/generateLicenceAsset';

runCommand('check:bundles', [], async () => {
  const bundles = exportBundles();
  const errors = bundles.flatMap(({ platform, bytecode, sources }) =>
    findBundleErrors(bytecode, sources).map((error) => `${platform}: ${error}`),
  );
  if (readFileSync(LICENCE_ASSET_PATH, 'utf8') !== (await generateLicenceAsset(bundles))) {
    errors.push(`${LICENCE_ASSET_PATH} is stale. Run npm run build:licences.`);
  }
  if (errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
  console.log(
    'Both bundles are Hermes bytecode without development code. The licences are current.',
  );
});
