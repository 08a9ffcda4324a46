import { screen } from '@testing-library/react-native';

import { selectGalleryImage } from './journalRecords';
import { advanceTimers, renderApp } from './renderApp';
import { tapElement } from './tapElement';
import { pressButton } from './userActions';

const ANALYSIS_TIMEOUT_MS = 4000;

export function openAnalyse(device) {
  return renderApp({ device, initialUrl: '/analyse' });
}

export async function pickImageToAnalyse(device, image) {
  selectGalleryImage(device, image);
  await pressButton('Choose from gallery');
}

export async function analyseCrop() {
  await pressButton('Analyse this area');
  await advanceTimers(ANALYSIS_TIMEOUT_MS);
}

export async function analyseGalleryImage(device) {
  const view = await openAnalyse(device);
  await pickImageToAnalyse(device);
  await analyseCrop();
  return view;
}

/** Takes a photo in the Inspect camera, and stops in the crop step of Analyse. */
export async function captureImageToAnalyse(device) {
  await renderApp({ device, initialUrl: '/camera' });
  await pressButton('Take photo');
  await pressButton('Analyse');
}

export async function analyseCapture(device) {
  await captureImageToAnalyse(device);
  await analyseCrop();
}

export async function attachResultTo(buttonName) {
  await pressButton('Attach to a bite');
  await pressButton(buttonName);
}

/** Presses the question's "Discard", which follows any button of that name on the screen. */
export async function confirmDiscard() {
  tapElement(screen.getAllByRole('button', { name: 'Discard' }).at(-1));
  await advanceTimers();
}
