import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera } from '../../ports/map/arDevices';
import { createExpoPermission } from '../system/expoPermission';

function CameraPreview(): ReactNode {
  // Picture mode never opens the microphone.
  return <CameraView facing="back" mode="picture" style={StyleSheet.absoluteFill} />;
}

export function createExpoCamera(): Camera {
  return {
    permission: createExpoPermission(
      ExpoCamera.getCameraPermissionsAsync,
      ExpoCamera.requestCameraPermissionsAsync,
    ),
    Preview: CameraPreview,
  };
}
