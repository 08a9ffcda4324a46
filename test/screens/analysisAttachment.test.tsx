import { screen } from '@testing-library/react-native';

import { createFakeClassifier } from '@/dev/fakes/fakeClassifier';
import { analyseCapture, attachResultTo, confirmDiscard } from '@/test/support/analysisActions';
import { chooseBodySite } from '@/test/support/formActions';
import { selectListedStep } from '@/test/support/guideActions';
import { addBite, createDraftPhotos, loadBites } from '@/test/support/journalRecords';
import { navigateBack } from '@/test/support/renderApp';
import {
  countRows,
  createTestDevice,
  failNextStatement,
  listCacheFiles,
} from '@/test/support/testDevice';
import { pressButton, pressControl } from '@/test/support/userActions';

const WHOLE_PHOTO_SIZE = { width: 1536, height: 2048 };

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('attaching to a stored bite', () => {
  beforeEach(async () => {
    await addBite(device);
    await analyseCapture(device);
  });

  it('shows the analysis in Bite detail', async () => {
    await attachResultTo(/^Leg,/);

    expect(screen.getByText('97% confidence that it is a tick')).toBeOnTheScreen();
  });

  it('stores the whole photo', async () => {
    await attachResultTo(/^Leg,/);

    expect(loadBites(device)[0].photos).toMatchObject([WHOLE_PHOTO_SIZE]);
  });

  it('opens the analysed picture from Bite detail', async () => {
    await attachResultTo(/^Leg,/);

    await pressButton(/^Tick \(adult or nymph\)/);

    expect(screen.getByLabelText('The analysed area')).toBeOnTheScreen();
  });

  it('leads from the stored result to First aid', async () => {
    await attachResultTo(/^Leg,/);
    await pressButton(/^Tick \(adult or nymph\)/);

    await pressButton('Open First aid');

    expect(screen).toHavePathname('/first-aid');
  });

  it('can be undone in Bite detail', async () => {
    await attachResultTo(/^Leg,/);

    await pressButton('Remove analysis: Tick (adult or nymph)');
    await pressButton('Remove');

    expect(screen.queryByText('Photo analysis')).toBeNull();
  });

  describe('when the save fails', () => {
    beforeEach(async () => {
      failNextStatement(device, 'insert into "analysis"');
      await attachResultTo(/^Leg,/);
    });

    it('says that the result is kept', () => {
      expect(screen.getByRole('alert')).toHaveTextContent(/The result is still here/);
    });

    it('can be repeated', async () => {
      await attachResultTo(/^Leg,/);

      expect(countRows(device, 'analysis')).toBe(1);
    });
  });
});

it('links a stored result without a tick to "Tick or mole?"', async () => {
  device.dependencies.classifier = createFakeClassifier('uncertain');
  await addBite(device);
  await analyseCapture(device);
  await attachResultTo(/^Leg,/);
  await pressButton(/^Uncertain/);

  await pressButton('Tick or mole?');

  expect(screen).toHavePathname('/help/tick-or-mole');
});

describe('attaching to a bite with six photos', () => {
  beforeEach(async () => {
    await addBite(device, { photos: createDraftPhotos(device, 6) });
    await analyseCapture(device);
    await attachResultTo(/^Leg,/);
  });

  it('stores the analysis', () => {
    expect(countRows(device, 'analysis')).toBe(1);
  });

  it('passes the capture to a new check-in', async () => {
    await pressButton('Add to a new check-in');
    await pressButton('No symptoms today');

    expect(loadBites(device)[0].checkIns[0].photos).toMatchObject([WHOLE_PHOTO_SIZE]);
  });

  it('closes Analyse when that check-in is saved', async () => {
    await pressButton('Add to a new check-in');
    await pressButton('No symptoms today');

    await navigateBack();

    expect(screen).toHavePathname('/');
  });

  it('opens the bite without the capture after a confirmation', async () => {
    await pressButton('Continue without the photo');
    await confirmDiscard();

    expect(screen).toHavePathname(`/bite/${loadBites(device)[0].id}`);
  });
});

describe('attaching to a new bite', () => {
  beforeEach(async () => {
    await analyseCapture(device);
    await attachResultTo('New bite');
  });

  it('stores the analysis and the whole photo with the bite', async () => {
    await chooseBodySite('Leg');
    await pressButton('Save');

    expect(loadBites(device)[0]).toMatchObject({
      analyses: [{ label: 'adult_tick' }],
      photos: [WHOLE_PHOTO_SIZE],
    });
  });

  it('closes Analyse on Save, even when the photo was removed from the form', async () => {
    await pressButton('Remove photo 1');
    await chooseBodySite('Leg');
    await pressButton('Save');

    await navigateBack();

    expect(screen).toHavePathname('/');
  });

  it('reports a failure to store the analysed image', async () => {
    jest
      .spyOn(device.dependencies.imageProcessor, 'renderJpeg')
      .mockRejectedValue(new Error('ENOSPC'));

    await chooseBodySite('Leg');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/A picture could not be read/);
  });

  it('returns to the result when the form is closed', async () => {
    await navigateBack();

    expect(screen.getByRole('button', { name: 'Attach to a bite' })).toBeEnabled();
  });

  it('leaves no temporary file when the result is closed after the form', async () => {
    await navigateBack();
    await navigateBack();
    await confirmDiscard();

    expect(listCacheFiles(device)).toEqual([]);
  });
});

describe('First aid, opened from a result', () => {
  async function recordBite() {
    await selectListedStep(/Note the date/);
    await pressButton('Record this bite');
    await chooseBodySite('Leg');
    await pressButton('Save');
  }

  beforeEach(async () => {
    await analyseCapture(device);
    await pressControl('radio', /^Nymph/);
    await pressButton(/^Open First aid/);
  });

  it('passes the photo and the result to "Record this bite"', async () => {
    await pressButton(/^Tweezers,/);

    await recordBite();

    expect(loadBites(device)[0]).toMatchObject({
      analyses: [{ label: 'nymph', isSizeAnswered: true }],
      photos: [WHOLE_PHOTO_SIZE],
    });
  });

  it('passes the photo on after a removal without a tool', async () => {
    await pressButton(/^No tool/);
    await pressButton('Removed with fingernails');

    await recordBite();

    expect(loadBites(device)[0].photos).toMatchObject([WHOLE_PHOTO_SIZE]);
  });

  it('closes together with Analyse on Save', async () => {
    await pressButton(/^Tweezers,/);
    await recordBite();

    await navigateBack();

    expect(screen).toHavePathname('/');
  });
});
