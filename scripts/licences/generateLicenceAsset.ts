import { promisify } from 'node:util';

import { init as scanPackages } from 'license-checker-rseidelsohn';

import type { Bundle } from '@/scripts/exportBundles';

import { createLicenceAsset } from './createLicenceAsset';
import { listShippedPackages } from './listShippedPackages';
import { readAssetWorks, readEmbeddedLibraries } from './otherWorks';
import { readPackageWork } from './readPackageWork';

export const LICENCE_ASSET_PATH = 'assets/licences/licences.json';

/** Returns the asset's JSON. It holds no path or version, so every machine generates the same. */
export async function generateLicenceAsset(bundles: Bundle[]): Promise<string> {
  const packageInfos = await promisify(scanPackages)({ start: '.' });
  const packageWorks = listShippedPackages(bundles).map((packageId) =>
    readPackageWork(packageId, packageInfos[packageId]),
  );
  return JSON.stringify(
    createLicenceAsset([...readAssetWorks(), ...readEmbeddedLibraries(), ...packageWorks]),
  );
}
