import { screen, within } from '@testing-library/react-native';

import { setUpFamily } from '@/test/support/familyJournal';
import { addCheckIn, addDoctorVisit } from '@/test/support/journalRecords';
import { renderApp } from '@/test/support/renderApp';
import { pressButton, typeText } from '@/test/support/userActions';

let device;
let biteIds;

beforeEach(async () => {
  ({ device, biteIds } = await setUpFamily());
});

function openLegBite() {
  return renderApp({ device, initialUrl: `/bite/${biteIds.leg}` });
}

describe('the advice in Bite detail', () => {
  it.each([
    [{ stiff_neck: 1 }, /^Call 112 /],
    [{ fever: 2 }, /^Mention any tick bite/],
  ])('with %j starts with %s', async (severities, expectedText) => {
    await addCheckIn(device, biteIds.leg, { severities });

    await openLegBite();

    expect(screen.getAllByText(/^(Call 112 |Mention any tick bite)/)[0]).toHaveTextContent(
      expectedText,
    );
  });

  it.each(['Call 116 117', /^A baby under 3 months/])(
    'for a mild fever shows %s',
    async (expectedText) => {
      await addCheckIn(device, biteIds.leg, { severities: { fever: 1 } });

      await openLegBite();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it.each([{ swelling: 1 }, { fever: 1 }])(
    'for %j links to the emergency signs',
    async (severities) => {
      await addCheckIn(device, biteIds.leg, { severities });
      await openLegBite();

      await pressButton('When to call 112');

      expect(screen).toHavePathname('/help/doctor');
    },
  );

  it('warns of an emergency although a green check-in lies in the future', async () => {
    await addCheckIn(device, biteIds.leg);
    device.now = new Date('2027-06-03T19:05');
    await addCheckIn(device, biteIds.leg, { severities: { stiff_neck: 1 } });

    await openLegBite();

    expect(screen.getByText('This can be an emergency.')).toBeOnTheScreen();
  });
});

describe('a possible emergency', () => {
  beforeEach(() => addCheckIn(device, biteIds.leg, { severities: { stiff_neck: 1 } }));

  it('has its 112 button in the footer of Bite detail', async () => {
    await openLegBite();

    expect(within(screen.getByTestId('bottom-bar')).getByText('Call 112')).toBeOnTheScreen();
  });

  it('has no second 112 button in Bite detail', async () => {
    await openLegBite();

    expect(screen.getAllByRole('button', { name: 'Call 112' })).toHaveLength(1);
  });

  it("has its warning on the Journal's card", async () => {
    await renderApp({ device });

    expect(screen.getByText('This can be an emergency.')).toBeOnTheScreen();
  });

  it("has no warning on the Journal's card after a later check-in", async () => {
    device.now = new Date('2027-06-08T19:05');
    await addCheckIn(device, biteIds.leg);

    await renderApp({ device });

    expect(screen.queryByText('This can be an emergency.')).toBeNull();
  });
});

it("lists today's mild fever beside an earlier, moderate one", async () => {
  await addCheckIn(device, biteIds.leg, {
    at: new Date('2027-06-03T12:00'),
    severities: { fever: 2 },
  });
  await addCheckIn(device, biteIds.leg, { severities: { fever: 1 }, temperature: '38.9' });

  await openLegBite();

  expect(screen.getByText(/^Recorded on 4 June 2027: Fever \(mild, 38.9/)).toBeOnTheScreen();
});

it('tells the date of the symptoms from that of the visit', async () => {
  await addCheckIn(device, biteIds.leg, { severities: { fever: 2 } });
  addDoctorVisit(device, biteIds.leg);

  await openLegBite();

  expect(screen.getByText('Symptoms on 4 June 2027: Fever (moderate)')).toBeOnTheScreen();
});

describe('the Journal row of a red bite', () => {
  beforeEach(() => addCheckIn(device, biteIds.anna, { severities: { fever: 2 } }));

  it('advises a doctor once', async () => {
    await renderApp({ device });

    expect(screen.getByRole('button', { name: /^Neck .*3, See a doctor$/ })).toBeOnTheScreen();
  });

  it('adds "Doctor seen" after a visit', async () => {
    addDoctorVisit(device, biteIds.anna);

    await renderApp({ device });

    expect(screen.getByRole('button', { name: /See a doctor, Doctor seen$/ })).toBeOnTheScreen();
  });
});

describe('after a rash of 6 cm and a later check-in without symptoms', () => {
  beforeEach(async () => {
    await addCheckIn(device, biteIds.arm, { severities: { expanding_rash: 1 }, rashDiameter: '6' });
    device.now = new Date('2027-06-08T19:05');
    await addCheckIn(device, biteIds.arm);
  });

  it("the Journal's card opens the bite with the rash", async () => {
    await renderApp({ device });

    await pressButton('Mia: see a doctor promptly, 4 Jun · Expanding rash (mild, 6 cm)');

    expect(screen).toHavePathname(`/bite/${biteIds.arm}`);
  });

  it.each(['/', '/symptoms', '/export'])(
    'the green row at %s reads "Doctor advised"',
    async (initialUrl) => {
      await renderApp({ device, initialUrl: `${initialUrl}?biteId=${biteIds.arm}` });

      expect(
        screen.getByRole('button', { name: /^Left arm · Mia, .*Doctor advised, No symptoms$/ }),
      ).toBeOnTheScreen();
    },
  );

  it('that bite gives no all-clear', async () => {
    await renderApp({ device, initialUrl: `/bite/${biteIds.arm}` });

    expect(screen.getByText(/^Feeling better is not an all-clear/)).toBeOnTheScreen();
  });

  it('another bite names the site of the rash', async () => {
    await openLegBite();

    expect(screen.getByText(/4 June 2027: Left arm: Expanding rash/)).toBeOnTheScreen();
  });

  it('"I have seen a doctor" closes the advice', async () => {
    await openLegBite();

    await pressButton('I have seen a doctor');
    await pressButton('Save');

    expect(screen.queryByText('See a doctor promptly')).toBeNull();
  });

  describe('a visit in the timeline', () => {
    beforeEach(async () => {
      addDoctorVisit(device, biteIds.arm, { note: 'Diagnosis' });
      await openLegBite();
      await pressButton(/Diagnosis/);
    });

    it('can be edited', async () => {
      await typeText('Note', 'Doxycycline');
      await pressButton('Save');

      expect(screen.getByText('Doxycycline')).toBeOnTheScreen();
    });

    it('reopens the advice when it is deleted', async () => {
      await pressButton('Delete visit');
      await pressButton('Delete');

      expect(screen.getByText('See a doctor promptly')).toBeOnTheScreen();
    });
  });
});
