import { screen } from '@testing-library/react-native';

import { UNKNOWN_LOCATION } from '@/lib/domain/biteFormValues';
import { DATASET_YEAR } from '@/lib/domain/risk/districts';
import { chooseBodySite } from '@/test/support/formActions';
import { addBite, loadBites } from '@/test/support/journalRecords';
import { GENGENBACH, HEILBRONN, HEILBRONN_BORDER } from '@/test/support/positions';
import { advanceTimers, renderApp } from '@/test/support/renderApp';
import { createDeviceInGengenbach, pickPlace } from '@/test/support/riskActions';
import { tapElement } from '@/test/support/tapElement';
import { pressButton, typeText } from '@/test/support/userActions';

let device;
let provider;

beforeEach(async () => {
  device = await createDeviceInGengenbach();
  provider = device.dependencies.positionProvider;
});

/** Opens a new bite that can be saved, with its place fields in view. */
async function openPlaceFields() {
  await renderApp({ device, initialUrl: '/bite/new' });
  await chooseBodySite('Leg');
  await pressButton(/^Where it happened/);
}

describe('the location of a new bite', () => {
  beforeEach(openPlaceFields);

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

  it('stores a picked town as the place and its district, without coordinates', async () => {
    await pickPlace('Hinterzarten');
    await pressButton('Save');

    expect(loadBites(device)).toMatchObject([
      {
        placeText: 'Hinterzarten',
        riskDistrictId: '08315',
        riskStatus: 'risk',
        lat: null,
        lon: null,
      },
    ]);
  });

  it('keeps a typed place when one picked town replaces another', async () => {
    await typeText('Place', 'Garden');
    await pickPlace('Hinterzarten');

    await pressButton('Remove location');
    await pickPlace('Kiel');

    expect(screen.getByLabelText('Place')).toHaveDisplayValue('Garden, Kiel');
  });

  it('stores the choice "Outside Germany"', async () => {
    await pressButton('Outside Germany');
    await pressButton('Save');

    expect(loadBites(device)).toMatchObject([
      { riskStatus: 'outside', riskDistrictId: null, lat: null },
    ]);
  });

  it('names the remaining risks of an undesignated district', async () => {
    await pickPlace('Kiel');

    expect(screen.getByText(/^TBE also occurs.*Lyme disease/)).toBeVisible();
  });

  it('can be removed again', async () => {
    await pressButton('Use my location');
    await pressButton('Remove location');
    await pressButton('Save');

    expect(loadBites(device)).toMatchObject([UNKNOWN_LOCATION]);
  });
});

describe('a recent place', () => {
  it('gives a new bite its text and current status, without the earlier coordinates', async () => {
    const earlierId = await addBite(device, {
      placeText: 'Garden',
      location: {
        lat: 52.6,
        lon: 10.1,
        riskDistrictId: '03351',
        riskStatus: 'no_risk',
        riskDatasetYear: 2024,
      },
    });
    await openPlaceFields();

    await pressButton('Garden · Celle district');
    await pressButton('Save');

    expect(loadBites(device).filter(({ id }) => id !== earlierId)).toMatchObject([
      {
        placeText: 'Garden',
        lat: null,
        riskDistrictId: '03351',
        riskStatus: 'risk',
        riskDatasetYear: DATASET_YEAR,
      },
    ]);
  });
});

describe('Save during a position request', () => {
  beforeEach(async () => {
    provider.position = null;
    await openPlaceFields();
    await pressButton('Use my location');
    await pressButton('Save');
  });

  async function deliverFix() {
    provider.position = GENGENBACH;
    await advanceTimers(1000);
  }

  it('asks instead of saving', () => {
    expect(screen.getByRole('heading', { name: 'Wait for your location?' })).toBeVisible();
    expect(loadBites(device)).toEqual([]);
  });

  it('can save without the position', async () => {
    await pressButton('Save without location');

    expect(loadBites(device)).toMatchObject([UNKNOWN_LOCATION]);
  });

  it('can wait for the position', async () => {
    await pressButton('Wait');
    await deliverFix();
    await pressButton('Save');

    expect(loadBites(device)).toMatchObject([{ riskDistrictId: '08317' }]);
  });

  it('offers a position that arrives while it asks', async () => {
    await deliverFix();
    await pressButton('Save with location');

    expect(loadBites(device)).toMatchObject([{ riskDistrictId: '08317' }]);
  });

  it('no longer offers to wait after the timeout', async () => {
    await advanceTimers(15_000);

    expect(screen.queryByRole('button', { name: 'Wait' })).toBeNull();
  });
});

describe('Save during a position request in a collapsed row', () => {
  it('shows its question, although iOS mounts nothing inside a hidden view', async () => {
    provider.position = null;
    await openPlaceFields();
    await pressButton('Use my location');
    await pressButton(/^Where it happened/);

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Wait for your location?' })).toBeVisible();
  });
});

describe('a position that may lie in districts of both statuses', () => {
  beforeEach(async () => {
    provider.position = HEILBRONN_BORDER;
    await openPlaceFields();
    await pressButton('Use my location');
  });

  it.each([
    [/^Heilbronn \(city\)/, '08121', 'no_risk'],
    [/^Heilbronn \(rural district\)/, '08125', 'risk'],
  ])('is stored with the picked district %s', async (name, riskDistrictId, riskStatus) => {
    await pressButton(name);
    await pressButton('Save');

    expect(loadBites(device)).toMatchObject([{ lat: 49.135, riskDistrictId, riskStatus }]);
  });

  it('is not stored without a pick', async () => {
    await advanceTimers(15_000);
    await pressButton('Save');
    await pressButton('Save without location');

    expect(loadBites(device)).toMatchObject([UNKNOWN_LOCATION]);
  });

  it('can be picked in the question that Save asks', async () => {
    await pressButton('Save');

    tapElement(screen.getAllByRole('button', { name: /^Heilbronn \(rural/ }).at(-1));
    await advanceTimers();

    expect(loadBites(device)).toMatchObject([{ riskDistrictId: '08125' }]);
  });

  it('is replaced by a precise fix', async () => {
    provider.position = HEILBRONN;
    await advanceTimers(1000);
    await pressButton('Save');

    expect(loadBites(device)).toMatchObject([{ lat: HEILBRONN.lat, riskDistrictId: '08121' }]);
  });

  it('keeps the picked district when a precise fix follows', async () => {
    await pressButton(/^Heilbronn \(rural/);
    provider.position = HEILBRONN;
    await advanceTimers(1000);
    await pressButton('Save');

    expect(loadBites(device)).toMatchObject([{ riskDistrictId: '08125' }]);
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
