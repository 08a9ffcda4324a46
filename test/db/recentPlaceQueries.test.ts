import { selectRecentPlaces } from '@/lib/db/recentPlaceQueries';
import { UNKNOWN_LOCATION } from '@/lib/domain/biteFormValues';
import { addBite } from '@/test/support/journalRecords';
import { createTestDevice } from '@/test/support/testDevice';

const IN_KIEL = { ...UNKNOWN_LOCATION, riskDistrictId: '01002', riskStatus: 'no_risk' };
const OUTSIDE = { ...UNKNOWN_LOCATION, riskStatus: 'outside' };

/** Adds one bite a day, in the order of `bites`. */
async function selectPlacesOf(bites) {
  const device = await createTestDevice('2027-06-10T12:00');
  for (const [index, values] of bites.entries()) {
    await addBite(device, { bittenAt: new Date(2027, 5, index + 1), ...values });
  }
  return selectRecentPlaces(device.context.database);
}

describe('selectRecentPlaces', () => {
  it('returns the three latest distinct places, newest first', async () => {
    const placeTexts = ['Lake', 'Garden', 'Forest', 'Park', 'Garden'];

    const places = await selectPlacesOf(placeTexts.map((placeText) => ({ placeText })));

    expect(places.map(({ placeText }) => placeText)).toEqual(['Garden', 'Park', 'Forest']);
  });

  it('keeps one text in two regions apart', async () => {
    const places = await selectPlacesOf([
      { placeText: 'Garden', location: IN_KIEL },
      { placeText: 'Garden', location: OUTSIDE },
    ]);

    expect(places).toEqual([
      { placeText: 'Garden', riskDistrictId: null, isOutside: true },
      { placeText: 'Garden', riskDistrictId: '01002', isOutside: false },
    ]);
  });

  it('skips a bite that has neither a text nor a district', async () => {
    expect(await selectPlacesOf([{}, { location: OUTSIDE }])).toEqual([]);
  });
});
