import { screen } from '@testing-library/react-native';

import { readFakeImage } from '@/dev/node/fakeImages';
import { analyseCrop, pickImageToAnalyse } from '@/test/support/analysisActions';
import { addBite, loadBite } from '@/test/support/journalRecords';
import { renderApp } from '@/test/support/renderApp';
import { createTestDevice } from '@/test/support/testDevice';
import { pressButton, pressControl } from '@/test/support/userActions';

describe('acceptance check 9: the Inspect camera with Invert on', () => {
  let device;
  let biteId;

  async function captureAndSavePhoto() {
    await pressButton('Take photo');
    await pressButton('Save to a bite');
    await pressButton(/^Leg,/);
  }

  beforeEach(async () => {
    device = await createTestDevice();
    biteId = await addBite(device);
    await renderApp({ device, initialUrl: '/camera' });
    await pressControl('switch', 'Invert');
  });

  it('inverts the live preview', () => {
    expect(screen.getByTestId('camera-preview')).toHaveProp('isInverted', true);
  });

  it('stores a capture with inverted = 1', async () => {
    await captureAndSavePhoto();

    expect(device.sqlite.exec('select inverted from photo')[0].values).toEqual([[1]]);
  });

  it('stores the original colours of a capture', async () => {
    await captureAndSavePhoto();

    const [{ fileUri }] = loadBite(device, biteId).photos;
    expect(readFakeImage(device.context.photoStorage.resolveUri(fileUri)).content).toBe(
      'original colours',
    );
  });
});

describe('acceptance check 10: analysing a gallery image without a network', () => {
  beforeEach(() => {
    globalThis.fetch = jest.fn().mockRejectedValue(new Error('Network request failed'));
  });

  it('shows a label, its confidence and an insight', async () => {
    const { device } = await renderApp({ initialUrl: '/analyse' });

    await pickImageToAnalyse(device);
    await analyseCrop();

    expect(screen.getByRole('heading', { name: 'Tick (adult or nymph)' })).toBeOnTheScreen();
    expect(screen.getByText('97%')).toBeOnTheScreen();
    expect(screen.getByText(/still attached, remove it now/)).toBeOnTheScreen();
  });
});
