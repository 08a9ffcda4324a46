const FAULT_TARGETS = {
  photoStorage: ['importFile', 'writeFile', 'readFile', 'deleteFile', 'listPaths'],
  databaseFiles: ['hasFile', 'deleteFile', 'renameFile'],
  temporaryStorage: ['deleteFile'],
  imageProcessor: ['renderJpeg'],
  notificationScheduler: [
    'registerChannel',
    'scheduleNotification',
    'cancelNotification',
    'listPendingIds',
    'listDeliveredIds',
    'dismissNotification',
  ],
};

/**
 * Makes the file, database or scheduler call number `failingCallIndex` fail, while `isEnabled`.
 * With `isFatal`, every later call fails too, as if the process had been killed.
 */
export function injectFault(device, failingCallIndex, { isFatal = false } = {}) {
  const fault = { isEnabled: true, failedCall: null };
  let callIndex = -1;

  function countCall(callName) {
    callIndex += 1;
    if (fault.isEnabled && (callIndex === failingCallIndex || (isFatal && fault.failedCall))) {
      fault.failedCall ??= callName;
      throw new Error(`Injected failure of ${callName}`);
    }
  }

  function interceptMethod(adapter, methodName) {
    const method = adapter[methodName];
    adapter[methodName] = async (...parameters) => {
      countCall(methodName);
      return method(...parameters);
    };
    return adapter;
  }

  device.onStatement = countCall;
  for (const [adapterName, methodNames] of Object.entries(FAULT_TARGETS)) {
    methodNames.forEach((methodName) =>
      interceptMethod(device.dependencies[adapterName], methodName),
    );
  }
  interceptMethod(device.dependencies.notificationScheduler.permission, 'getStatus');
  const { openReader } = device.dependencies.temporaryStorage;
  device.dependencies.temporaryStorage.openReader = (uri) => {
    countCall('openReader');
    return interceptMethod(openReader(uri), 'readRange');
  };
  return fault;
}
