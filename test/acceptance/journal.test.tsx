import { screen } from '@testing-library/react-native';

import { chooseBodySite, chooseSymptom } from '@/test/support/formActions';
import { addBite, loadBites, selectGalleryImage } from '@/test/support/journalRecords';
import { navigateBack, renderApp } from '@/test/support/renderApp';
import {
  createTestDevice,
  listPendingNotifications,
  listPhotoPaths,
} from '@/test/support/testDevice';
import { pickDateTime, pressButton } from '@/test/support/userActions';

describe('acceptance check 1: a fresh install without a network', () => {
  beforeEach(() => {
    globalThis.fetch = jest.fn().mockRejectedValue(new Error('Network request failed'));
  });

  it('shows the empty Journal', async () => {
    await renderApp();

    expect(screen.getByText('No bites recorded')).toBeOnTheScreen();
  });

  it.each([/^Tweezers/, /^Tick card/, /^Tick loop/])(
    'opens the guide %s from the empty state',
    async (cardName) => {
      await renderApp();

      await pressButton('Open First aid');
      await pressButton(cardName);

      expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
    },
  );
});

describe('acceptance check 2: a bite dated today with one photo', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await renderApp());
    selectGalleryImage(device);
    await pressButton('New bite');
    await chooseBodySite('Leg');
    await pressButton('Gallery');
    await pressButton('Save');
  });

  it('appears in the list as green', async () => {
    await navigateBack();

    expect(
      screen.getByRole('button', { name: /^Leg, Found 10 Jun.*No check-in yet/ }),
    ).toBeOnTheScreen();
    expect(loadBites(device)[0].currentLevel).toBe('green');
  });

  it('has its photo stored', async () => {
    expect(await listPhotoPaths(device)).toEqual([loadBites(device)[0].photos[0].fileUri]);
  });

  it('has 6 scheduled reminders', async () => {
    expect(await listPendingNotifications(device)).toHaveLength(6);
  });
});

describe('acceptance check 3: a bite dated 10 days ago', () => {
  it('has only the reminders for days 14, 21, 28 and 42', async () => {
    const { device } = await renderApp();

    await pressButton('New bite');
    await chooseBodySite('Leg');
    await pressButton(/^Found: Today/);
    await pickDateTime(/^Found, Date/, '2027-05-31T12:00');
    await pressButton('Save');

    expect(loadBites(device)[0].reminders.map(({ dayOffset }) => dayOffset)).toEqual([
      14, 21, 28, 42,
    ]);
  });
});

async function saveCheckInWithSymptom(symptomName, severityName) {
  const device = await createTestDevice();
  await addBite(device);
  await renderApp({ device });
  await pressButton(/^Leg/);
  await pressButton('Add check-in');
  await chooseSymptom(symptomName, severityName);
  await pressButton('Save');
}

describe('acceptance check 4: a check-in with fever of severity 2', () => {
  beforeEach(() => saveCheckInWithSymptom('Fever', '2 Moderate'));

  it('shows the check-in as red', () => {
    expect(screen.getByText('Day 0 · See a doctor')).toBeOnTheScreen();
  });

  it('shows the bite as red', async () => {
    await navigateBack();

    expect(screen.getByRole('button', { name: /^Leg.*See a doctor$/ })).toBeOnTheScreen();
  });

  it('shows the doctor panel', () => {
    expect(screen.getByRole('heading', { name: 'See a doctor promptly' })).toBeOnTheScreen();
  });
});

describe('acceptance check 5: a check-in with only a headache of severity 1', () => {
  it('shows the yellow level', async () => {
    await saveCheckInWithSymptom('Headache', '1 Mild');

    expect(screen.getByText('Day 0 · Symptoms noted')).toBeOnTheScreen();
  });
});
