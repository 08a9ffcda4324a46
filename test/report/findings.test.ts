import { UNKNOWN_LOCATION } from '@/lib/domain/biteFormValues';
import { addBite, addCheckIn, addDoctorVisit, addPerson } from '@/test/support/journalRecords';
import { exportAllBites, readSharedSummary } from '@/test/support/sharedReport';
import { createTestDevice, launchServices } from '@/test/support/testDevice';

const bittenAt = new Date('2027-06-01T09:00');
const DAY_3 = new Date('2027-06-04T19:00');
const DAY_5 = new Date('2027-06-06T19:00');
const DAY_7 = new Date('2027-06-08T19:00');
const FEVER = { severities: { fever: 2 }, temperature: '38,9' };
const RASH = { severities: { expanding_rash: 2 }, rashDiameter: '7' };

let device;

beforeEach(async () => {
  device = await createTestDevice('2027-06-10T12:00');
});

/** Returns the text above the body figure. */
async function exportFindings() {
  await exportAllBites(device);
  return readSharedSummary(device).split(/ R · (Front|Vorn)/)[0];
}

describe('the person', () => {
  it('has the date of birth and the vaccination', async () => {
    addPerson(device, {
      personName: 'Mia',
      birthDate: '2022-03-03',
      tbeVaccination: 'complete',
      lastDoseYear: '2025',
    });
    await addBite(device, { personName: 'Mia' });

    expect(await exportFindings()).toContain(
      'Mia Born 3 March 2022 · TBE (FSME) vaccination: complete · Last dose 2025',
    );
  });

  it('has no detail that was not given', async () => {
    await addBite(device, { personName: 'Mia' });

    expect(await exportFindings()).not.toMatch(/Born|vaccination|dose/);
  });

  it('is "No name given" without a name', async () => {
    await addBite(device);

    expect(await exportFindings()).toContain('No name given');
  });
});

describe('the findings of a bite', () => {
  let biteId;

  beforeEach(async () => {
    biteId = await addBite(device, { bittenAt });
  });

  describe('the latest symptoms', () => {
    it('are "No check-in yet" without a check-in', async () => {
      expect(await exportFindings()).toContain('Symptoms No check-in yet');
    });

    it('have their date, the temperature and the time since the bite', async () => {
      await addCheckIn(device, biteId, { ...FEVER, at: DAY_7 });

      expect(await exportFindings()).toContain(
        'Latest symptoms 8 Jun 2027 Fever (moderate, 38.9 °C) Day 7 after the tick was found',
      );
    });

    it('have the width of a rash, with the number and site of its bite', async () => {
      const secondBiteId = await addBite(device, { bittenAt: DAY_3, bodySite: 'arm' });
      await addCheckIn(device, secondBiteId, { ...RASH, at: DAY_7 });

      expect(await exportFindings()).toContain('Expanding rash (moderate, 7 cm) 2 Arm · Day 4');
    });

    it('count a whole-body symptom from the last tick, not from a later rash', async () => {
      await addBite(device, { bittenAt: DAY_3 });
      await addBite(device, { bittenAt: DAY_5, timeBasis: 'noticed' });
      await addCheckIn(device, biteId, { ...FEVER, at: DAY_7 });

      expect(await exportFindings()).toContain('Day 4 after the last tick was found');
    });

    it('precede a later check-in without symptoms', async () => {
      await addCheckIn(device, biteId, { at: DAY_7 });
      await addCheckIn(device, biteId, { at: DAY_3, severities: { headache: 1 } });

      expect(await exportFindings()).toMatch(
        /Latest symptoms 4 Jun 2027 Headache .* Latest check-in 8 Jun 2027 No symptoms/,
      );
    });

    it('are not ended by "No symptoms" for another bite on the same day', async () => {
      const secondBiteId = await addBite(device, { bittenAt });
      await addCheckIn(device, biteId, { ...FEVER, at: DAY_7, excludedBiteIds: [secondBiteId] });
      await addCheckIn(device, secondBiteId, {
        at: new Date('2027-06-08T19:05'),
        excludedBiteIds: [biteId],
      });

      expect(await exportFindings()).not.toContain('No symptoms');
    });

    it('are not ended by a check-in in the future', async () => {
      await addCheckIn(device, biteId, { ...FEVER, at: DAY_3 });
      await addCheckIn(device, biteId, { at: DAY_7 });
      device.now = DAY_5;

      expect(await exportFindings()).not.toContain('No symptoms');
    });

    it('use the clinical German term for a stiff neck', async () => {
      await launchServices(device, 'de');
      await addCheckIn(device, biteId, { severities: { stiff_neck: 1 } });

      expect(await exportFindings()).toContain('Nackensteifigkeit (leicht)');
    });
  });

  describe('the latest check-in', () => {
    it('names the checked bites when one was left out', async () => {
      await addCheckIn(device, await addBite(device), { excludedBiteIds: [biteId] });

      expect(await exportFindings()).toContain('No symptoms · Checked: no. 2');
    });
  });

  describe('open advice', () => {
    it.each([
      [{ fever: 1 }, 'Call a doctor today Open advice'],
      [{ fever: 2 }, 'See a doctor promptly Open advice'],
      [{ stiff_neck: 1 }, 'See a doctor promptly This can be an emergency. Open advice'],
    ])('for %j is "%s"', async (severities, expectedText) => {
      await addCheckIn(device, biteId, { severities });

      expect(await exportFindings()).toContain(expectedText);
    });

    it('is absent for a symptom that only needs watching', async () => {
      await addCheckIn(device, biteId, { severities: { redness: 1 } });

      expect(await exportFindings()).not.toContain('Open advice');
    });

    it('precedes a later "No symptoms", which is no all-clear', async () => {
      await addCheckIn(device, biteId, { ...RASH, at: DAY_3 });
      await addCheckIn(device, biteId, { at: DAY_7 });

      expect(await exportFindings()).toMatch(
        /See a doctor promptly .* 7 cm.* No symptoms Feeling better is not an all-clear/,
      );
    });

    it('has the highest and the latest of three temperatures', async () => {
      await addCheckIn(device, biteId, { ...FEVER, temperature: '40,1', at: DAY_3 });
      await addCheckIn(device, biteId, { ...FEVER, temperature: '39,5', at: DAY_5 });
      await addCheckIn(device, biteId, { ...FEVER, at: DAY_7 });

      expect((await exportFindings()).match(/[\d.]+(?= °C)/g)).toEqual(['38.9', '40.1']);
    });

    it('has the highest severity, also without a measurement', async () => {
      await addCheckIn(device, biteId, { severities: { fever: 3 }, at: DAY_3 });
      await addCheckIn(device, biteId, { ...FEVER, at: DAY_7 });

      expect(await exportFindings()).toContain('4 Jun 2027 Fever (severe)');
    });

    it('starts with a red finding before a newer yellow one', async () => {
      await addCheckIn(device, biteId, { ...RASH, at: DAY_3 });
      await addCheckIn(device, biteId, { severities: { fever: 1 }, at: DAY_7 });

      expect(await exportFindings()).toMatch(/Expanding rash .* Fever/);
    });

    it('is not closed by an earlier visit on the same day', async () => {
      await addCheckIn(device, biteId, { ...FEVER, at: new Date('2027-06-08T08:00') });
      addDoctorVisit(device, biteId, { at: new Date('2027-06-08T10:00') });
      await addCheckIn(device, biteId, { severities: { fever: 3 }, at: DAY_7 });

      expect(await exportFindings()).toContain(
        'recorded since. Latest symptoms 8 Jun 2027 Fever (severe) Day',
      );
    });
  });

  describe('a doctor’s visit', () => {
    beforeEach(async () => {
      await addCheckIn(device, biteId, { ...RASH, at: DAY_3 });
      addDoctorVisit(device, biteId, { at: DAY_5, note: 'Blood sample taken' });
    });

    it('has its date and note', async () => {
      expect(await exportFindings()).toContain('Doctor’s visit 6 Jun 2027 Blood sample taken');
    });

    it('closes the advice', async () => {
      expect(await exportFindings()).not.toContain('Open advice');
    });

    it('does not repeat the latest symptoms', async () => {
      expect((await exportFindings()).match(/Expanding rash/g)).toHaveLength(1);
    });

    it('has the finding that it closed when later symptoms exist', async () => {
      await addCheckIn(device, biteId, { severities: { fatigue: 1 }, at: DAY_7 });

      expect(await exportFindings()).toContain('Before the visit, on 4 Jun 2027: Expanding rash');
    });
  });
});

describe('the TBE risk', () => {
  function addBiteInDistrict(riskDistrictId, riskStatus) {
    return addBite(device, {
      location: { ...UNKNOWN_LOCATION, riskDistrictId, riskStatus, riskDatasetYear: 2025 },
    });
  }

  it('starts with the bites in a risk district', async () => {
    await addBiteInDistrict('02000', 'no_risk');
    await addBiteInDistrict('08317', 'risk');
    await addBiteInDistrict('08317', 'risk');

    expect(await exportFindings()).toContain(
      'risk Inside designated TBE risk district (RKI list 2025) No. 2–3 · Ortenaukreis Not in',
    );
  });

  it('adds the caveat to a district that is not designated', async () => {
    await addBiteInDistrict('02000', 'no_risk');

    expect(await exportFindings()).toContain('TBE also occurs outside the risk districts');
  });

  it('names the bites without a district', async () => {
    await addBiteInDistrict('02000', 'no_risk');
    await addBite(device);

    expect(await exportFindings()).toContain('No district recorded No. 2');
  });
});
