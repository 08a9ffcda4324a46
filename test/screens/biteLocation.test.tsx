import { screen } from '@testing-library/react-native';

import { UNKNOWN_LOCATION } from '@/lib/domain/biteFormValues';
import { DATASET_YEAR } from '@/lib/domain/risk/districts';
import { addBite, loadBites } from '@/test/support/journalRecords';
import { HEILBRONN } from '@/test/support/positions';
import { renderApp } from '@/test/support/renderApp';
import { createDeviceInGengenbach, pickKiel } from '@/test/support/riskActions';
import { pressButton, pressControl } from '@/test/support/userActions';

let device;
let provider;

beforeEach(async () => {
  device = await createDeviceInGengenbach();
  provider = device.dependencies.positionProvider;
});

describe('the location of a new bite', () => {
  beforeEach(async () => {
    await renderApp({ device, initialUrl: '/bite/new' });
    await pressControl('radio', 'Leg');
  });

  it('stores a captured position with its result and the dataset year', async () => {
    await pressButton('Use my location');
    await pressButton('Save');

    expect(loadBites(device)).toMatchObject([
      {
        lat: 48.4044,
        lon: 8.0152,
        riskDistrictId: '08317',
        riskStatus: 'risk',
        riskDatasetYear: DATASET_YEAR,
      },
    ]);
  });

  it('stores no status for an unreliable position near a status border', async () => {
    provider.position = { ...HEILBRONN, accuracyMeters: 8000 };

    await pressButton('Use my location');
    await pressButton('Save');

    expect(loadBites(device)).toMatchObject([UNKNOWN_LOCATION]);
  });

  it('stores a picked district', async () => {
    await pickKiel();
    await pressButton('Save');

    expect(loadBites(device)).toMatchObject([{ riskDistrictId: '01002', riskStatus: 'no_risk' }]);
  });

  it('names the remaining risks of an undesignated district', async () => {
    await pickKiel();

    expect(screen.getByText(/^TBE also occurs.*Lyme disease/)).toBeVisible();
  });

  it('can be removed again', async () => {
    await pressButton('Use my location');
    await pressButton('Remove location');
    await pressButton('Save');

    expect(loadBites(device)).toMatchObject([UNKNOWN_LOCATION]);
  });

  it('does not delay Save while a fix is pending', async () => {
    provider.position = null;

    await pressButton('Use my location');
    await pressButton('Save');

    expect(loadBites(device)).toMatchObject([UNKNOWN_LOCATION]);
  });
});

describe('the location in Bite detail', () => {
  beforeEach(async () => {
    provider.permission.status = 'requestable';
    const biteId = await addBite(device, {
      location: {
        ...UNKNOWN_LOCATION,
        riskDistrictId: '03351',
        riskStatus: 'no_risk',
        riskDatasetYear: 2024,
      },
    });
    await renderApp({ device, initialUrl: `/bite/${biteId}` });
  });

  it('names the remaining risks of an undesignated district', () => {
    expect(screen.getByText(/^TBE also occurs.*Lyme disease/)).toBeVisible();
  });

  it('opens the district without a permission prompt', async () => {
    await pressButton(/^Celle/);

    expect(provider.permission.promptCount).toBe(0);
  });

  it('leads from the stored result and its year to the current status', async () => {
    await pressButton('Celle, Not in a designated risk district (RKI list 2024)');

    expect(screen.getByText('Inside designated TBE risk district: Celle')).toBeVisible();
  });
});
