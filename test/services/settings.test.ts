import { selectDefaultPersonName, selectPersons } from '@/lib/db/personQueries';
import { updateDefaultPerson } from '@/lib/services/settings';
import { addBite } from '@/test/support/journalRecords';
import { createTestDevice } from '@/test/support/testDevice';

let device;

function listPersonNames() {
  return selectPersons(device.context.database).map(({ name }) => name);
}

beforeEach(async () => {
  device = await createTestDevice();
});

describe('updateDefaultPerson', () => {
  it('reuses a person whose name differs only in case and spaces', async () => {
    await addBite(device, { personName: 'Mia' });

    updateDefaultPerson(device.context, ' mia ');

    expect(selectDefaultPersonName(device.context.database)).toBe('Mia');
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
