import { selectDoctorVisits } from '@/lib/db/doctorVisitQueries';
import { deleteBite } from '@/lib/services/bites';
import { updateDoctorVisit } from '@/lib/services/doctorVisits';
import { transferBackup } from '@/test/support/backupFiles';
import { setUpFamily } from '@/test/support/familyJournal';
import {
  addCheckIn,
  addDoctorVisit,
  createDraftPhotos,
  editBite,
  loadBite,
} from '@/test/support/journalRecords';
import { createTestDevice } from '@/test/support/testDevice';
import { advanceClocks, exchangeBackups } from '@/test/support/twoPhones';

let phoneA;
let phoneB;
let biteIds;

function loadFirstCheckIn(device, biteId) {
  return loadBite(device, biteId).checkIns[0];
}

beforeEach(async () => {
  ({ device: phoneA, biteIds } = await setUpFamily());
  phoneB = await createTestDevice(phoneA.now);
  await transferBackup(phoneA, phoneB);
});

describe('two versions of a record', () => {
  it('resolve to the later bite on both phones', async () => {
    await editBite(phoneB, biteIds.arm, { note: 'Written first' });
    advanceClocks([phoneA, phoneB], 1);
    await editBite(phoneA, biteIds.arm, { note: 'Corrected' });

    await exchangeBackups(phoneA, phoneB);

    expect([loadBite(phoneA, biteIds.arm).note, loadBite(phoneB, biteIds.arm).note]).toEqual([
      'Corrected',
      'Corrected',
    ]);
  });

  it("resolve to the later doctor's visit", async () => {
    const visitId = addDoctorVisit(phoneA, biteIds.arm, { note: 'Wait and see' });
    await transferBackup(phoneA, phoneB);
    updateDoctorVisit(phoneB.context, visitId, { at: null, note: 'Antibiotic' });

    await transferBackup(phoneA, phoneB);

    expect(selectDoctorVisits(phoneB.context.database)).toMatchObject([{ note: 'Antibiotic' }]);
  });

  it('resolve to the same version on both phones when updatedAt is equal', async () => {
    await editBite(phoneA, biteIds.arm, { note: 'From A' });
    await editBite(phoneB, biteIds.arm, { note: 'From B' });

    await exchangeBackups(phoneA, phoneB);

    expect(loadBite(phoneA, biteIds.arm).note).toBe(loadBite(phoneB, biteIds.arm).note);
  });
});

describe('a check-in of the head and arm that both phones hold', () => {
  const severities = { fever: 1 };
  let groupId;

  beforeEach(async () => {
    groupId = await addCheckIn(phoneA, biteIds.head, {
      severities,
      excludedBiteIds: [biteIds.leg],
    });
    await transferBackup(phoneA, phoneB);
    advanceClocks([phoneA, phoneB], 60);
  });

  describe('when one phone changes its fever and leaves the arm out', () => {
    beforeEach(async () => {
      await addCheckIn(phoneA, biteIds.head, {
        groupId,
        severities: { fever: 2 },
        excludedBiteIds: [biteIds.arm],
      });
      await transferBackup(phoneB, phoneA);
    });

    it('keeps the edit in the group', () => {
      expect(loadFirstCheckIn(phoneA, biteIds.head)).toMatchObject({
        groupId,
        symptoms: [{ severity: 2 }],
      });
    });

    it("keeps the arm's row as it was saved", () => {
      expect(loadFirstCheckIn(phoneA, biteIds.arm).symptoms).toMatchObject([{ severity: 1 }]);
    });

    it("makes the arm's row a group of its own", () => {
      expect(loadFirstCheckIn(phoneA, biteIds.arm).groupId).not.toBe(groupId);
    });

    it('does not return that row to its group after the group has changed', async () => {
      const splitGroupId = loadFirstCheckIn(phoneA, biteIds.arm).groupId;
      await addCheckIn(phoneA, biteIds.leg, { groupId: splitGroupId, note: 'Changed' });
      await deleteBite(phoneA.context, biteIds.arm);

      await transferBackup(phoneB, phoneA);

      expect(loadFirstCheckIn(phoneA, biteIds.arm).groupId).not.toBe(splitGroupId);
    });
  });

  it('gains an older extra row that agrees with it', async () => {
    await addCheckIn(phoneB, biteIds.leg, { groupId, severities: { ...severities, redness: 1 } });
    advanceClocks([phoneA, phoneB], 1);
    await addCheckIn(phoneA, biteIds.head, { groupId, severities: { ...severities, swelling: 1 } });

    await transferBackup(phoneB, phoneA);

    expect(loadFirstCheckIn(phoneA, biteIds.leg)).toMatchObject({
      groupId,
      updatedAt: phoneA.now.toISOString(),
    });
  });

  it('covers a bite once when both phones add it', async () => {
    await addCheckIn(phoneA, biteIds.leg, { groupId, severities });
    await addCheckIn(phoneB, biteIds.leg, { groupId, severities });

    await transferBackup(phoneB, phoneA);
    const [firstRow, secondRow] = loadBite(phoneA, biteIds.leg).checkIns;

    expect(firstRow.groupId).not.toBe(secondRow.groupId);
  });

  it('is split when one phone edits it after the other gave a bite to another person', async () => {
    await editBite(phoneA, biteIds.arm, { personName: 'Anna' });
    advanceClocks([phoneA, phoneB], 1);
    await addCheckIn(phoneB, biteIds.head, { groupId, severities, note: 'Edited' });

    await transferBackup(phoneB, phoneA);

    expect(loadFirstCheckIn(phoneA, biteIds.arm).groupId).not.toBe(
      loadFirstCheckIn(phoneA, biteIds.head).groupId,
    );
  });
});

describe("a newer bite time that lies after the other phone's check-in", () => {
  let summary;

  beforeEach(async () => {
    const laterTime = new Date('2027-06-03T12:00');
    await addCheckIn(phoneB, biteIds.anna, { at: new Date('2027-06-02T12:00') });
    await editBite(phoneA, biteIds.anna, {
      bittenAt: laterTime,
      removedAt: laterTime,
      note: 'Edited',
    });
    summary = await transferBackup(phoneB, phoneA);
  });

  it('is replaced by the earlier time', () => {
    expect(loadBite(phoneA, biteIds.anna).bittenAt).toBe('2027-06-01T10:00:00.000Z');
  });

  it('does not affect the rest of the edit', () => {
    expect(loadBite(phoneA, biteIds.anna).note).toBe('Edited');
  });

  it('is named in the summary', () => {
    expect(summary.earlierTimeBites).toMatchObject([{ id: biteIds.anna, personName: 'Anna' }]);
  });
});

it('keeps the photos of both phones beyond the limit of a bite', async () => {
  await editBite(phoneA, biteIds.arm, { photos: createDraftPhotos(phoneA, 4) });
  await editBite(phoneB, biteIds.arm, { photos: createDraftPhotos(phoneB, 4) });

  await transferBackup(phoneB, phoneA);

  expect(loadBite(phoneA, biteIds.arm).photos).toHaveLength(8);
});
