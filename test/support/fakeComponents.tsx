// Fakes of the native components. Each passes its props to a view, where a test can reach them.
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createImageFile } from './journalRecords';

export function FakeDateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}

export function createFakeCameraPreview(device) {
  device.capturePhoto ??= jest.fn(async () =>
    createImageFile(device, { content: 'original colours' }),
  );

  return function FakeCameraPreview({ ref, onReady, ...props }) {
    const reportReady = useEffectEvent(onReady);
    useImperativeHandle(ref, () => ({ capturePhoto: device.capturePhoto }));
    useEffect(() => {
      reportReady();
    }, []);
    return <View testID="camera-preview" {...props} />;
  };
}
