const FAULT_TARGETS = {
  photoStorage: ['importFile', 'writeFile', 'readFile', 'deleteFile', 'listPaths'],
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

/** Makes the file, database or scheduler call number `failingCallIndex` fail, while `isEnabled`. */
export function injectFault(device, failingCallIndex) {
  const fault = { isEnabled: true, failedCall: null };
  let callIndex = -1;

  function countCall(callName) {
    callIndex += 1;
    if (fault.isEnabled && callIndex === failingCallIndex) {
      fault.failedCall = callName;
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
