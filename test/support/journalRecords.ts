// Creates records through the real services.
import { writeFakeImage } from '@/dev/node/fakeImages';
import { requireBiteDetail, selectBiteDetails } from '@/lib/db/biteDetailQueries';
import { getNewBiteValues, getStoredBiteValues } from '@/lib/domain/biteFormValues';
import { getCheckInValues } from '@/lib/domain/checkInSchema';
import { createBite, updateBite } from '@/lib/services/bites';
import { saveCheckIn } from '@/lib/services/checkIns';

export function createImageFile(device, image = {}) {
  return writeFakeImage(device.cacheDirectory, {
    width: 3000,
    height: 4000,
    content: 'skin',
    ...image,
  });
}

export function createDraftPhoto(device, image = {}) {
  return {
    uri: createImageFile(device, image).uri,
    takenAt: device.now.toISOString(),
    inverted: false,
  };
}

export function createDraftPhotos(device, photoCount) {
  return Array.from({ length: photoCount }, (_, index) =>
    createDraftPhoto(device, { content: `photo ${index}` }),
  );
}

/** Queues an image for the image picker. Call it after `renderApp`, because a launch clears the cache. */
export function selectGalleryImage(device, { exifDateTime = null, ...image } = {}) {
  device.gallerySelection.push({ ...createImageFile(device, image), exifDateTime });
}

export function loadBite(device, biteId) {
  return requireBiteDetail(device.context.database, biteId);
}

export function loadBites(device) {
  return selectBiteDetails(device.context.database);
}

export function addBite(device, values = {}) {
  return createBite(device.context, {
    ...getNewBiteValues(device.now, ''),
    bodySite: 'leg',
    ...values,
  });
}

export function editBite(device, biteId, values) {
  return updateBite(device.context, biteId, {
    ...getStoredBiteValues(loadBite(device, biteId)),
    ...values,
  });
}

export function addCheckIn(device, biteId, values = {}) {
  return saveCheckIn(device.context, { biteId }, { ...getCheckInValues(), ...values });
}
