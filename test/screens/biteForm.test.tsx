import { writeFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import {
  addBite,
  createDraftPhotos,
  loadBite,
  loadBites,
  selectGalleryImage,
} from '@/test/support/journalRecords';
import { advanceTimers, navigateBack, renderApp } from '@/test/support/renderApp';
import {
  createTestDevice,
  failNextStatement,
  listCacheFiles,
  listPendingNotifications,
} from '@/test/support/testDevice';
import {
  doubleTapButton,
  pickDateTime,
  pressButton,
  pressControl,
  typeText,
} from '@/test/support/userActions';

let device;

beforeEach(async () => {
  device = await createTestDevice('2027-06-09T23:58');
});

async function openFormAndChooseLeg(initialUrl = '/bite/new') {
  await renderApp({ device, initialUrl });
  await pressControl('radio', 'Leg');
}

describe('New bite', () => {
  it('stores every entered field', async () => {
    await openFormAndChooseLeg();

    await typeText('Side and exact spot', 'Left calf');
    await typeText('Name', ' Mia ');
    await pressControl('radio', 'Loop');
    await pressControl('radio', 'No');
    await typeText('Place', 'Garden');
    await typeText('Note', 'Tiny');
    await pressButton('Save');

    expect(loadBites(device)).toMatchObject([
      {
        bodySite: 'leg',
        bodySiteText: 'Left calf',
        personName: 'Mia',
        removalMethod: 'loop',
        tickIntact: false,
        placeText: 'Garden',
        note: 'Tiny',
      },
    ]);
  });

  it('takes the method and times from a guide', async () => {
    await openFormAndChooseLeg('/bite/new?removalMethod=card');

    await pressButton('Save');

    expect(loadBites(device)).toMatchObject([
      {
        removalMethod: 'card',
        isBiteTimeUnknown: true,
        bittenAt: '2027-06-09T21:58:00.000Z',
        removedAt: '2027-06-09T21:58:00.000Z',
      },
    ]);
  });

  it('reads the current time on save, not when the form opens', async () => {
    await openFormAndChooseLeg();
    device.now = new Date('2027-06-10T00:31');

    await pickDateTime(/^Bitten, Time/, '2027-06-10T00:30');
    await pressButton('Save');

    expect((await listPendingNotifications(device))[0].date).toEqual(new Date('2027-06-13T19:00'));
  });

  it('asks for the body site', async () => {
    await renderApp({ device, initialUrl: '/bite/new' });

    await pressButton('Save');

    expect(screen.getByText('Choose where the tick was attached.')).toBeOnTheScreen();
  });

  it('names a time in the future as the cause', async () => {
    await openFormAndChooseLeg();

    await pickDateTime(/^Bitten, Date/, '2027-06-11T10:00');
    await pressButton('Save');

    expect(screen.getByText('This time is in the future.')).toBeOnTheScreen();
  });

  it('stores one bite when Save is tapped twice', async () => {
    await openFormAndChooseLeg();

    await doubleTapButton('Save');

    expect(loadBites(device)).toHaveLength(1);
  });

  it('deletes the draft photos after saving', async () => {
    await openFormAndChooseLeg();
    selectGalleryImage(device);
    await pressButton('Gallery');

    await pressButton('Save');

    expect(listCacheFiles(device)).toEqual([]);
  });

  it('keeps the input for a retry after a failed write', async () => {
    await openFormAndChooseLeg();
    await typeText('Note', 'Tiny');
    failNextStatement(device, 'insert into "bite"');
    await pressButton('Save');

    await pressButton('Try again');

    expect(loadBites(device)).toMatchObject([{ bodySite: 'leg', note: 'Tiny' }]);
  });

  it('names the photo that cannot be decoded', async () => {
    await openFormAndChooseLeg();
    selectGalleryImage(device);
    selectGalleryImage(device);
    writeFileSync(device.gallerySelection[1].uri, 'not an image');
    await pressButton('Gallery');

    await pressButton('Save');

    expect(screen.getByText(/^Photo 2 could not be read/)).toBeOnTheScreen();
  });

  it('fills in a known person from a chip', async () => {
    await addBite(device, { personName: 'Mia' });
    await openFormAndChooseLeg();

    await pressControl('radio', 'Mia');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia');
  });
});

describe('a form whose save is running', () => {
  beforeEach(async () => {
    await openFormAndChooseLeg();
    selectGalleryImage(device);
    await pressButton('Gallery');
    device.dependencies.imageProcessor.renderJpeg = () => new Promise(jest.fn());
    await pressButton('Save');
  });

  it('accepts no text', () => {
    expect(screen.getByLabelText('Note')).toBeDisabled();
  });

  it('disables its controls', () => {
    expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeDisabled();
  });

  it('stays open when the user goes back', async () => {
    await navigateBack();

    expect(screen).toHavePathname('/bite/new');
  });
});

describe('leaving a changed form', () => {
  beforeEach(async () => {
    await openFormAndChooseLeg();
    selectGalleryImage(device);
    await pressButton('Gallery');
    await navigateBack();
  });

  it('keeps the input after "Keep editing"', async () => {
    await pressButton('Keep editing');

    expect(screen.getByRole('radio', { name: 'Leg' })).toBeChecked();
  });

  it('returns to the Journal after "Discard"', async () => {
    await pressButton('Discard');

    expect(screen).toHavePathname('/');
  });

  it('deletes the draft photos after "Discard"', async () => {
    await pressButton('Discard');

    expect(listCacheFiles(device)).toEqual([]);
  });
});

describe('Edit bite', () => {
  it('shows the change in Bite detail', async () => {
    await renderApp({ device, initialUrl: `/bite/${await addBite(device)}` });
    await pressButton('Edit');

    await pressControl('radio', 'Neck');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Neck' })).toBeOnTheScreen();
  });

  it('disables the gallery at 6 photos', async () => {
    const biteId = await addBite(device, { photos: createDraftPhotos(device, 6) });

    await renderApp({ device, initialUrl: `/bite/${biteId}/edit` });

    expect(screen.getByRole('button', { name: 'Gallery' })).toBeDisabled();
  });

  it('removes only the chosen photo', async () => {
    const biteId = await addBite(device, { photos: createDraftPhotos(device, 2) });
    const [, secondPhoto] = loadBite(device, biteId).photos;
    await renderApp({ device, initialUrl: `/bite/${biteId}/edit` });

    await pressButton('Remove photo 1');
    await pressButton('Save');

    expect(loadBite(device, biteId).photos).toEqual([secondPhoto]);
  });
});

describe('the reminder explanation after the first bite', () => {
  beforeEach(async () => {
    device.dependencies.notificationScheduler.permission.status = 'requestable';
    await openFormAndChooseLeg();
    await pressButton('Save');
    await advanceTimers(1000);
  });

  it('schedules the notifications once the user agrees', async () => {
    await pressButton('Turn on reminders');

    expect(await listPendingNotifications(device)).toHaveLength(6);
  });

  it('shows no system prompt after "Not now"', async () => {
    await pressButton('Not now');

    expect(device.dependencies.notificationScheduler.permission.promptCount).toBe(0);
  });
});
