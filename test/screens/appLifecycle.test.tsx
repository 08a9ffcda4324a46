import { addBite, createImageFile } from '@/test/support/journalRecords';
import { renderApp } from '@/test/support/renderApp';
import { returnToForeground } from '@/test/support/returnToForeground';
import {
  createTestDevice,
  listCacheFiles,
  listPendingNotifications,
} from '@/test/support/testDevice';

describe('app lifecycle', () => {
  it('deletes cached files at launch', async () => {
    const device = await createTestDevice();
    createImageFile(device);

    await renderApp({ device });

    expect(listCacheFiles(device)).toEqual([]);
  });

  it('reconciles the notifications on foreground', async () => {
    const device = await createTestDevice();
    await addBite(device);
    await renderApp({ device });
    await device.dependencies.notificationScheduler.cancelAllNotifications();

    await returnToForeground();

    expect(await listPendingNotifications(device)).toHaveLength(6);
  });
});
