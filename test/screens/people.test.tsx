import { screen } from '@testing-library/react-native';

import { selectPersons } from '@/lib/db/personQueries';
import { setUpFamily } from '@/test/support/familyJournal';
import { addBite } from '@/test/support/journalRecords';
import { navigateTo, renderApp } from '@/test/support/renderApp';
import { pickDateTime, pressButton, pressControl, typeText } from '@/test/support/userActions';

let device;
let biteIds;

beforeEach(async () => {
  ({ device, biteIds } = await setUpFamily());
});

it('renames a person from Bite detail', async () => {
  await renderApp({ device, initialUrl: `/bite/${biteIds.anna}` });

  await pressButton('Anna');
  await typeText('Name', 'Hanna');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Hanna' })).toBeOnTheScreen();
});

it.each(['unnamed', 'new'])(
  'says before Save that the %s person needs a name',
  async (personKey) => {
    await addBite(device);

    await renderApp({ device, initialUrl: `/people/${personKey}` });

    expect(screen.getByText(/^The details below can only be saved with a name/)).toBeOnTheScreen();
  },
);

it('lists the people before the hint, which fills a small screen with large text', async () => {
  await renderApp({ device, initialUrl: '/people' });

  expect(screen.getAllByText(/^(Mia$|Correct a name)/)[0]).toHaveTextContent('Mia');
});

describe('a person opened from Settings', () => {
  beforeEach(async () => {
    await renderApp({ device, initialUrl: '/settings' });
    await pressButton(/^People/);
    await pressButton('Anna, 1 bite');
  });

  it('is preselected for a new bite once they are the default', async () => {
    await pressControl('switch', 'Default person');
    await pressButton('Save');

    await navigateTo('/bite/new');

    expect(screen.getByRole('radio', { name: 'Anna' })).toBeChecked();
  });

  it('takes a date of birth and a vaccination', async () => {
    await pickDateTime('Add date of birth', '1990-02-03T12:00');
    await pressControl('radio', 'Complete');
    await typeText('Year of the last dose', '2024');
    await pressButton('Save');

    expect(selectPersons(device.context.database)[1]).toMatchObject({
      birthDate: '1990-02-03',
      tbeVaccination: 'complete',
      lastDoseYear: 2024,
    });
  });

  it.each([
    ['Merge', 1],
    ['Cancel', 2],
  ])('renamed to a known name, leaves after "%s" %i persons', async (buttonName, expectedCount) => {
    await typeText('Name', 'mia');
    await pressButton('Save');

    await pressButton(buttonName);

    expect(selectPersons(device.context.database)).toHaveLength(expectedCount);
  });
});
