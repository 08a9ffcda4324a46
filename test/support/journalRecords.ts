// Creates records through the real services.
import { writeFakeImage } from '@/dev/node/fakeImages';
import { recordCheckIn } from '@/dev/seed/recordCheckIn';
import { requireBiteDetail, selectBiteDetails } from '@/lib/db/biteDetailQueries';
import { getNewBiteValues, getStoredBiteValues } from '@/lib/domain/biteFormValues';
import { getPersonValues, NEW_PERSON_KEY } from '@/lib/domain/personSchema';
import { createBite, updateBite } from '@/lib/services/bites';
import { createDoctorVisit } from '@/lib/services/doctorVisits';
import { savePerson } from '@/lib/services/persons';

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

/** Covers the person's watched bites, and returns the `groupId`. */
export function addCheckIn(device, biteId, input) {
  return recordCheckIn(device.context, biteId, input);
}

/** Adds a visit for the person of `biteId`, and returns its id. */
export function addDoctorVisit(device, biteId, values) {
  return createDoctorVisit(device.context, loadBite(device, biteId).personId, {
    at: null,
    note: '',
    ...values,
  });
}

export function addPerson(device, values) {
  return savePerson(device.context, NEW_PERSON_KEY, { ...getPersonValues(null, false), ...values });
}
