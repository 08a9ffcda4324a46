import { selectGalleryImage } from './journalRecords';
import { advanceTimers, renderApp } from './renderApp';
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
