import { createDraftStore } from '@/lib/services/draftStore';
import { createDraftPhoto } from '@/test/support/journalRecords';
import { createTestDevice, listCacheFiles } from '@/test/support/testDevice';

let device;
let store;
let photo;

beforeEach(async () => {
  device = await createTestDevice();
  store = createDraftStore(device.dependencies);
  photo = store.registerDraft(createDraftPhoto(device));
});

describe('discardDraft', () => {
  it('deletes the file', () => {
    store.discardDraft(photo);

    expect(listCacheFiles(device)).toEqual([]);
  });

  it('keeps a file that is shared with another screen', () => {
    store.shareValues({ photos: [photo] });

    store.discardDraft(photo);

    expect(listCacheFiles(device)).toHaveLength(1);
  });
});

describe('sweepDrafts', () => {
  it('deletes a shared file', () => {
    store.shareValues({ photos: [photo] });

    store.sweepDrafts();

    expect(listCacheFiles(device)).toEqual([]);
  });

  it('clears the shared values', () => {
    const draftId = store.shareValues({ photos: [photo] });

    store.sweepDrafts();

    expect(store.getSharedValues(draftId)).toEqual({});
  });

  it('keeps a file that is not registered', () => {
    createDraftPhoto(device);

    store.sweepDrafts();

    expect(listCacheFiles(device)).toHaveLength(1);
  });
});
