import { screen } from '@testing-library/react-native';

import { analyseGalleryImage } from '@/test/support/analysisActions';
import { chooseBodySite } from '@/test/support/formActions';
import { addBite, loadBites } from '@/test/support/journalRecords';
import { navigateBack } from '@/test/support/renderApp';
import {
  countRows,
  createTestDevice,
  failNextStatement,
  listCacheFiles,
} from '@/test/support/testDevice';
import { pressButton } from '@/test/support/userActions';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

async function attachResultTo(buttonName) {
  await pressButton('Attach to a bite');
  await pressButton(buttonName);
}

describe('attaching to a stored bite', () => {
  beforeEach(async () => {
    await addBite(device);
    await analyseGalleryImage(device);
  });

  it('shows the analysis in Bite detail', async () => {
    await attachResultTo(/^Leg,/);

    expect(screen.getByText('97% confidence')).toBeOnTheScreen();
  });

  it('opens the analysed picture from Bite detail', async () => {
    await attachResultTo(/^Leg,/);

    await pressButton(/^Adult tick/);

    expect(screen.getByLabelText('The analysed area')).toBeOnTheScreen();
  });

  it('leads from the stored result to First aid', async () => {
    await attachResultTo(/^Leg,/);
    await pressButton(/^Adult tick/);

    await pressButton('Open First aid');

    expect(screen).toHavePathname('/first-aid');
  });

  it('can be undone in Bite detail', async () => {
    await attachResultTo(/^Leg,/);

    await pressButton('Remove analysis: Adult tick');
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

describe('attaching to a new bite', () => {
  beforeEach(async () => {
    await analyseGalleryImage(device);
    await attachResultTo('New bite');
  });

  it('stores the analysis with the bite', async () => {
    await chooseBodySite('Leg');
    await pressButton('Save');

    expect(loadBites(device)[0].analyses).toMatchObject([{ label: 'adult_tick' }]);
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

  it('leaves no temporary file when the result is discarded after the form', async () => {
    await navigateBack();
    await pressButton('Discard');

    expect(listCacheFiles(device)).toEqual([]);
  });
});
