import { writeFileSync } from 'node:fs';

import { fireEvent, screen } from '@testing-library/react-native';

import { chooseBodySite } from '@/test/support/formActions';
import {
  addBite,
  createDraftPhotos,
  loadBite,
  loadBites,
  selectGalleryImage,
} from '@/test/support/journalRecords';
import { navigateBack, renderApp } from '@/test/support/renderApp';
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
  await chooseBodySite('Leg');
}

describe('New bite', () => {
  it('stores every entered field', async () => {
    await openFormAndChooseLeg();

    await pressControl('radio', 'Left');
    await typeText('Exact spot', 'Calf');
    await typeText('Name', ' Mia ');
    await pressButton(/^Removal:/);
    await pressControl('radio', 'Loop');
    await pressControl('radio', 'No');
    await pressButton(/^Where it happened:/);
    await typeText('Place', 'Garden');
    await typeText('Note', 'Tiny');
    await pressButton('Save');

    expect(loadBites(device)).toMatchObject([
      {
        bodySite: 'leg',
        bodySide: 'left',
        bodySiteText: 'Calf',
        personName: 'Mia',
        removalMethod: 'loop',
        tickIntact: false,
        placeText: 'Garden',
        note: 'Tiny',
      },
    ]);
  });

  it('reads the current time on save, not when the form opens', async () => {
    await openFormAndChooseLeg();
    device.now = new Date('2027-06-10T00:31');

    await pressButton(/^Found:/);
    await pickDateTime(/^Found, Time/, '2027-06-10T00:30');
    await pressButton('Save');

    expect((await listPendingNotifications(device))[0].date).toEqual(new Date('2027-06-13T19:00'));
  });

  it('asks for the body site', async () => {
    await renderApp({ device, initialUrl: '/bite/new' });

    await pressButton('Save');

    expect(screen.getByText(/^Tap the spot on the figure/)).toBeOnTheScreen();
  });

  it('names a time in the future as the cause', async () => {
    await openFormAndChooseLeg();

    await pressButton(/^Found:/);
    await pickDateTime(/^Found, Date/, '2027-06-11T10:00');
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
    await addBite(device, { personName: 'Anna' });
    await addBite(device, { personName: 'Mia' });
    await openFormAndChooseLeg();

    await pressControl('radio', 'Mia');
    await pressButton('Save');

    expect(loadBites(device).filter(({ personName }) => personName === 'Mia')).toHaveLength(2);
  });

  it('takes the pin, the site and the side from a tap on the figure', async () => {
    await renderApp({ device, initialUrl: '/bite/new' });
    const figure = screen.getByTestId('body-figure-back', { includeHiddenElements: true });

    fireEvent(figure, 'pressIn', { nativeEvent: { locationX: 49.5, locationY: 188 } });
    fireEvent.press(figure);
    await pressButton('Save');

    expect(loadBites(device)).toMatchObject([
      { bodySite: 'knee-back', bodySide: 'left', bodyPin: { view: 'back', x: -17, y: 231 } },
    ]);
  });

  it('starts the removal time of a past bite on its day', async () => {
    await openFormAndChooseLeg();
    await pressButton(/^Found:/);
    await pickDateTime(/^Found, Date/, '2027-06-01T10:00');

    await pressButton(/^Removal:/);
    await pressButton('Add removal time');

    expect(screen.getByRole('button', { name: 'Removed, Date: 1 Jun 2027' })).toBeOnTheScreen();
  });

  it('repeats the preset values above Save when their rows need scrolling', async () => {
    await renderApp({
      device,
      initialUrl: `/bite/new?sourceBiteId=${await addBite(device, { placeText: 'Garden' })}`,
    });

    fireEvent(screen.getByText('Found'), 'layout', {
      nativeEvent: { layout: { y: 2000, height: 150 } },
    });

    expect(
      screen.getByText('Found: Today, 23:58 · Garden', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

describe('"No tick seen"', () => {
  beforeEach(async () => {
    await openFormAndChooseLeg();
    await pressControl('checkbox', 'No tick seen');
  });

  it('hides the removal', () => {
    expect(screen.queryByText('Removal')).toBeNull();
  });

  it('offers no one-tap "No symptoms" for the new rash', async () => {
    await pressButton('Save');

    expect(screen.queryByText('No symptoms today')).toBeNull();
  });

  it('leads to the first check-in', async () => {
    await pressButton('Save');

    expect(screen).toHavePathname(`/bite/${loadBites(device)[0].id}/check-in`);
  });
});

it('restores "Bitten" when "No tick seen" is unchecked', async () => {
  await openFormAndChooseLeg();
  await pressButton(/^Found:/);
  await pressControl('radio', 'Bitten');
  await pressControl('checkbox', 'No tick seen');

  await pressControl('checkbox', 'No tick seen');

  expect(screen.getByRole('radio', { name: 'Bitten' })).toBeChecked();
});

describe('without a default person', () => {
  beforeEach(() => addBite(device, { personName: 'Mia' }));

  it('preselects the only person', async () => {
    await renderApp({ device, initialUrl: '/bite/new' });

    expect(screen.getByRole('radio', { name: 'Mia' })).toBeChecked();
  });

  it.each(['Anna', ''])('preselects nobody when %j also has a bite', async (personName) => {
    await addBite(device, { personName });

    await renderApp({ device, initialUrl: '/bite/new' });

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });
});

it('promises 4 reminders for a first bite that is 10 days old', async () => {
  device.dependencies.notificationScheduler.permission.status = 'requestable';
  await openFormAndChooseLeg();
  await pressButton(/^Found:/);
  await pickDateTime(/^Found, Date/, '2027-05-30T12:00');

  await pressButton('Save');

  expect(screen.getByText('4 reminders, until 11 Jul')).toBeOnTheScreen();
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

    await chooseBodySite('Neck');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Neck' })).toBeOnTheScreen();
  });

  it('does not repeat the stored values above Save', async () => {
    await renderApp({ device, initialUrl: `/bite/${await addBite(device)}/edit` });

    fireEvent(screen.getByText('Found'), 'layout', {
      nativeEvent: { layout: { y: 2000, height: 150 } },
    });

    expect(screen.queryByText(/^Found: /, { includeHiddenElements: true })).toBeNull();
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
