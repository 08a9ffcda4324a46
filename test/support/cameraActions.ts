import { selectGalleryImage } from './journalRecords';
import { advanceTimers } from './renderApp';
import { pressButton } from './userActions';

const ANALYSIS_TIMEOUT_MS = 4000;

export async function pickImageToAnalyse(device, image) {
  selectGalleryImage(device, image);
  await pressButton('Choose from gallery');
}

export async function analyseCrop() {
  await pressButton('Analyse this area');
  await advanceTimers(ANALYSIS_TIMEOUT_MS);
}
