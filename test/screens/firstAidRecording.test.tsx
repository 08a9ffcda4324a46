import { screen } from '@testing-library/react-native';

import { analyseGalleryImage } from '@/test/support/analysisActions';
import { chooseBodySite } from '@/test/support/formActions';
import { selectListedStep, swipeToPage } from '@/test/support/guideActions';
import { loadBites } from '@/test/support/journalRecords';
import { navigateBack, renderApp } from '@/test/support/renderApp';
import { createTestDevice, listCacheFiles } from '@/test/support/testDevice';
import { pressButton, pressControl } from '@/test/support/userActions';

const BEFORE_MIDNIGHT = new Date('2027-06-09T23:55');
const AFTER_MIDNIGHT = new Date('2027-06-10T00:10');
const NO_REMOVAL = { removedAt: null, removalMethod: 'unknown' };

let device;

function openScreen(initialUrl) {
  return renderApp({ device, initialUrl });
}

async function finishRemoval() {
  swipeToPage(4);
  await pressButton('The tick is out');
}

async function takeSitePhoto() {
  await selectListedStep(/Mark the site/);
  await pressButton('Take a photo');
  await pressButton('Take photo');
  await pressButton('Use photo');
}

async function openBiteForm() {
  swipeToPage(11);
  await pressButton('Record this bite');
}

async function saveBiteForm() {
  await chooseBodySite('Leg');
  await pressButton('Save');
  return loadBites(device)[0];
}

async function recordBite() {
  await openBiteForm();
  return saveBiteForm();
}

beforeEach(async () => {
  device = await createTestDevice(BEFORE_MIDNIGHT);
});

describe('after "The tick is out" at 23:55', () => {
  beforeEach(async () => {
    await openScreen('/guide/card');
    await finishRemoval();
    device.now = AFTER_MIDNIGHT;
  });

  it('shows the time', () => {
    expect(screen.getByText('Out at 23:55')).toBeOnTheScreen();
  });

  it('saves that removal at 00:10', async () => {
    expect(await recordBite()).toMatchObject({
      timeBasis: 'found',
      bittenAt: BEFORE_MIDNIGHT.toISOString(),
      removedAt: BEFORE_MIDNIGHT.toISOString(),
      removalMethod: 'card',
      tickIntact: null,
    });
  });

  it('keeps the time when the user goes back and forward', async () => {
    await pressButton('Back');
    await pressButton('Next step');

    expect(screen.getByText('Out at 23:55')).toBeOnTheScreen();
  });

  it('saves no removal after Undo', async () => {
    await pressButton('Back');

    await pressButton(/^Undo/);

    expect(await recordBite()).toMatchObject(NO_REMOVAL);
  });

  it('saves the later removal after a change of tool', async () => {
    await pressButton('Back');
    await pressButton('Change to tweezers');

    await finishRemoval();

    expect(await recordBite()).toMatchObject({
      removedAt: AFTER_MIDNIGHT.toISOString(),
      removalMethod: 'tweezers',
    });
  });

  it('returns from the form to the guide with its answers', async () => {
    await pressControl('radio', 'No');
    await takeSitePhoto();
    await openBiteForm();

    await navigateBack();

    expect(screen.getByText('Card · Not whole · 1 photo')).toBeOnTheScreen();
  });

  it('keeps the answers when a form that lacks them is saved above the guide', async () => {
    await selectListedStep(/Watch/);
    await pressButton('When to get help');
    await pressButton(/Found a rash/);
    await pressButton('Record it: no tick seen');
    await saveBiteForm();

    await navigateBack();
    await navigateBack();
    swipeToPage(5);

    expect(screen.getByText('Out at 23:55')).toBeOnTheScreen();
  });

  it('closes the guide without a question after Save', async () => {
    await recordBite();

    await navigateBack();

    expect(screen).toHavePathname('/');
  });
});

describe('a swipe past "The tick is out"', () => {
  beforeEach(async () => {
    await openScreen('/guide/loop');
    swipeToPage(5);
  });

  it('saves no removal', async () => {
    expect(await recordBite()).toMatchObject(NO_REMOVAL);
  });

  it('leaves the button on the first aftercare step', async () => {
    await pressButton('The tick is out');

    expect(screen.getByText('Out at 23:55')).toBeOnTheScreen();
  });

  it('lets the user state the removal on the last step', async () => {
    swipeToPage(11);

    await pressButton('It came out just now');

    expect(await recordBite()).toMatchObject({
      removedAt: BEFORE_MIDNIGHT.toISOString(),
      removalMethod: 'loop',
    });
  });
});

describe('a method without a guide', () => {
  it.each([
    ['Removed with fingernails', 'fingers'],
    ['Removed with a thread', 'thread'],
  ])('"%s" saves a removal with %s', async (buttonName, removalMethod) => {
    await openScreen('/help/no-tool');

    await pressButton(buttonName);
    device.now = AFTER_MIDNIGHT;

    expect(await recordBite()).toMatchObject({
      removedAt: BEFORE_MIDNIGHT.toISOString(),
      removalMethod,
    });
  });

  it.each([
    [/^Tick pliers/, 'pliers'],
    [/^Tick hook/, 'hook'],
  ])('%s saves removalMethod %s', async (topicName, removalMethod) => {
    await openScreen('/help/difficult-spot');
    await pressButton(topicName);

    await pressButton('The tick is out');

    expect(await recordBite()).toMatchObject({ removalMethod });
  });

  it('continues in the guide that linked to it', async () => {
    await openScreen('/guide/tweezers');
    await pressButton('How to use fingernails');
    await pressButton('Removed with fingernails');

    await navigateBack();
    await pressButton('Don’t record');

    expect(screen).toHavePathname('/');
  });
});

describe('"The tick is out" on the page for a stuck tick', () => {
  it('saves the tool of the guide that opened the page', async () => {
    await openScreen('/guide/loop');
    swipeToPage(4);
    await pressButton('It won’t come out');

    await pressButton('The tick is out');

    expect(await recordBite()).toMatchObject({ removalMethod: 'loop' });
  });

  it('saves only the time without a guide', async () => {
    await openScreen('/help/stuck');

    await pressButton('The tick is out');

    expect(await recordBite()).toMatchObject({
      removedAt: BEFORE_MIDNIGHT.toISOString(),
      removalMethod: 'unknown',
    });
  });
});

describe('the photo and result of Analyse', () => {
  beforeEach(async () => {
    await analyseGalleryImage(device);
    await pressButton(/^Open First aid/);
    await pressButton(/^Tick card,/);
  });

  it('are saved after two changes of tool', async () => {
    swipeToPage(4);
    await pressButton('Change to tweezers');
    await pressButton('How to use fingernails');
    await pressButton('Removed with fingernails');

    expect(await recordBite()).toMatchObject({ photos: [{}], analyses: [{ label: 'adult_tick' }] });
  });

  it('raise no discard question after Save', async () => {
    await finishRemoval();

    const { id } = await recordBite();

    expect(screen).toHavePathname(`/bite/${id}`);
  });

  it('are saved beside the photo of the site', async () => {
    await takeSitePhoto();

    expect((await recordBite()).photos).toHaveLength(2);
  });
});

describe('the aftercare by itself', () => {
  beforeEach(async () => {
    await openScreen('/guide/aftercare');
  });

  it('saves no removal', async () => {
    expect(await recordBite()).toMatchObject(NO_REMOVAL);
  });

  it('preselects no answer to "Is the tick whole?"', () => {
    expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
  });

  it.each([
    ['Yes', true],
    ['No', false],
    ['Not sure', null],
  ])('saves "%s" as tickIntact %s', async (answer, tickIntact) => {
    await pressControl('radio', answer);

    expect(await recordBite()).toMatchObject({ tickIntact });
  });
});

describe('the photo of the site', () => {
  beforeEach(async () => {
    await openScreen('/guide/aftercare');
    await takeSitePhoto();
  });

  it('returns to its step', () => {
    expect(screen.getByRole('heading', { name: 'Mark the site' })).toBeOnTheScreen();
  });

  it('is saved with the bite', async () => {
    expect((await recordBite()).photos).toHaveLength(1);
  });

  it('is not saved after Delete', async () => {
    await pressButton('Delete photo');

    expect((await recordBite()).photos).toEqual([]);
  });

  it('leaves no file after "Don’t record"', async () => {
    await navigateBack();

    await pressButton('Don’t record');

    expect(listCacheFiles(device)).toEqual([]);
  });
});

describe('closing a guide', () => {
  beforeEach(async () => {
    await openScreen('/guide/tweezers');
  });

  it('asks nothing before the tick is out', async () => {
    swipeToPage(4);

    await navigateBack();

    expect(screen).toHavePathname('/');
  });

  it('offers to record the bite after the tick is out', async () => {
    await finishRemoval();

    await navigateBack();
    await pressButton('Record this bite');

    expect(await saveBiteForm()).toMatchObject({ removalMethod: 'tweezers' });
  });

  it('is cancelled by "Back to the guide"', async () => {
    await finishRemoval();

    await navigateBack();
    await pressButton('Back to the guide');

    expect(screen.getByText('Out at 23:55')).toBeOnTheScreen();
  });
});
