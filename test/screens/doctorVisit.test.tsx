import { screen } from '@testing-library/react-native';

import { setUpFamily } from '@/test/support/familyJournal';
import { addCheckIn, addDoctorVisit, loadBite } from '@/test/support/journalRecords';
import { renderApp } from '@/test/support/renderApp';
import { pickDateTime } from '@/test/support/userActions';

const WARNING_PATTERN = /^This visit is before the check-in of 4 June 2027, 19:05/;

let device;
let biteIds;

beforeEach(async () => {
  ({ device, biteIds } = await setUpFamily());
  await addCheckIn(device, biteIds.leg, { severities: { fever: 1 } });
  device.now = new Date('2027-06-04T21:00');
});

function openNewVisit(biteId) {
  const { personId } = loadBite(device, biteId);
  return renderApp({ device, initialUrl: `/doctor-visit?personId=${personId}` });
}

function pickVisitTime(time) {
  return pickDateTime(/^Doctor’s visit, Time/, `2027-06-04T${time}`);
}

describe('the warning that advice stays open', () => {
  it('appears for a new visit before the check-in', async () => {
    await openNewVisit(biteIds.leg);

    await pickVisitTime('19:04');

    expect(screen.getByText(WARNING_PATTERN)).toBeOnTheScreen();
  });

  it('appears when the closing visit is moved before the check-in', async () => {
    const visitId = addDoctorVisit(device, biteIds.leg);
    await renderApp({ device, initialUrl: `/doctor-visit?visitId=${visitId}` });

    await pickVisitTime('19:04');

    expect(screen.getByText(WARNING_PATTERN)).toBeOnTheScreen();
  });

  it('is absent for a visit in the minute of the check-in', async () => {
    await openNewVisit(biteIds.leg);

    await pickVisitTime('19:05');

    expect(screen.queryByText(WARNING_PATTERN)).toBeNull();
  });

  it('is absent when another visit has closed the advice', async () => {
    addDoctorVisit(device, biteIds.leg);
    await openNewVisit(biteIds.leg);

    await pickVisitTime('19:04');

    expect(screen.queryByText(WARNING_PATTERN)).toBeNull();
  });

  it('is absent for another person', async () => {
    await openNewVisit(biteIds.anna);

    await pickVisitTime('19:04');

    expect(screen.queryByText(WARNING_PATTERN)).toBeNull();
  });
});
