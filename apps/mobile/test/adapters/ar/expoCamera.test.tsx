import { render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createExpoCamera } from '../../../src/adapters/ar/expoCamera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

const camera = createExpoCamera();

test('the preview is the rear camera in picture mode, without children', () => {
  render(<camera.Preview />);

  expect(screen.toJSON()).toMatchObject({ props: { facing: 'back', mode: 'picture' }, children: null });
});

test.each([
  ['undetermined', true, 'undetermined'],
  ['granted', true, 'granted'],
  ['denied', false, 'denied'],
  ['denied', true, 'undetermined'],
])('status=%s with canAskAgain=%s is reported as %s', async (status, canAskAgain, expected) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status, canAskAgain, granted: status === 'granted' });

  expect(await camera.permission.getStatus()).toBe(expected);
});

test('a refused prompt is reported as denied', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

  expect(await camera.permission.requestAccess()).toBe('denied');
});
