import { Camera } from 'expo-camera';

import { createPermission } from './createPermission';

export const cameraPermission = createPermission(
  Camera.getCameraPermissionsAsync,
  Camera.requestCameraPermissionsAsync,
);
