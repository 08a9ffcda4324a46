import { selectDefaultPersonName, selectPersons } from '@/lib/db/personQueries';
import { updateDefaultPerson, updateSettings } from '@/lib/services/settings';
import { addBite } from '@/test/support/journalRecords';
import { countRows, createTestDevice, listPendingNotifications } from '@/test/support/testDevice';

let device;

function listPersonNames() {
  return selectPersons(device.context.database).map(({ name }) => name);
}

beforeEach(async () => {
  device = await createTestDevice('2027-06-10T12:00');
});

describe('updateSettings', () => {
  it('moves the notifications to the new reminder time', async () => {
    await addBite(device);

    await updateSettings(device.context, { reminderHour: 7, reminderMinute: 30 });

    expect((await listPendingNotifications(device))[0].date).toEqual(new Date('2027-06-13T07:30'));
  });

  it('cancels the notifications when reminders are switched off', async () => {
    await addBite(device);

    await updateSettings(device.context, { remindersOn: false });

    expect(await listPendingNotifications(device)).toEqual([]);
  });

  it('keeps the reminder rows when reminders are switched off', async () => {
    await addBite(device);

    await updateSettings(device.context, { remindersOn: false });

    expect(countRows(device, 'reminder')).toBe(6);
  });
});

describe('updateDefaultPerson', () => {
  it('reuses a person whose name differs only in case and spaces', async () => {
    await addBite(device, { personName: 'Mia' });

    updateDefaultPerson(device.context, ' mia ');

    expect(selectDefaultPersonName(device.context.database)).toBe('Mia');
  });

  it('stores a corrected capitalisation of the default person', () => {
    updateDefaultPerson(device.context, 'anna');

    updateDefaultPerson(device.context, 'Anna');

    expect(listPersonNames()).toEqual(['Anna']);
  });

  it('clears the default person for a blank name', () => {
    updateDefaultPerson(device.context, 'Mia');

    updateDefaultPerson(device.context, '  ');

    expect(selectDefaultPersonName(device.context.database)).toBe('');
  });

  it('deletes the previous default person who has no bite', () => {
    updateDefaultPerson(device.context, 'Mai');

    updateDefaultPerson(device.context, 'Mia');

    expect(listPersonNames()).toEqual(['Mia']);
  });
});
