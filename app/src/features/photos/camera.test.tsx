import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { renderWithServices } from '../../../test/renderWithServices';
import { showNotice } from '../../components/Notice';
import { photoService } from '../../services/platform/photos';
import { CameraScreen } from './CameraScreen';

const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView({ ref, ...props }) {
    const { createElement, useImperativeHandle } = require('react');
    useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
    return createElement('CameraView', { testID: 'camera', ...props });
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: jest.fn(),
}));
jest.mock('../../components/Notice', () => ({ showNotice: jest.fn(), showErrorNotice: jest.fn() }));

const navigation = { replace: jest.fn(), goBack: jest.fn() };

function writeTemporaryFile(fileName) {
  const file = new File(Paths.cache, fileName);
  file.write(fileName);
  return file.uri;
}

function setPermission(granted, canAskAgain) {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted, canAskAgain });
}

function renderCamera() {
  renderWithServices(<CameraScreen />, {
    routeParams: { draftName: 'test' },
    platform: { photos: photoService },
  });
}

async function pressShutter() {
  renderCamera();
  fireEvent(await screen.findByTestId('camera'), 'cameraReady');
  fireEvent.press(screen.getByRole('button', { name: 'Take the photo' }));
}

beforeEach(() => {
  jest.clearAllMocks();
  useNavigation.mockReturnValue(navigation);
  setPermission(true, true);
});

test('the system prompt appears only after the explanation', async () => {
  setPermission(false, true);
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  renderCamera();
  const continueButton = await screen.findByRole('button', { name: 'Continue' });
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();

  setPermission(true, true);
  fireEvent.press(continueButton);

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('a permission granted in Settings opens the camera when the app resumes', async () => {
  setPermission(false, false);
  renderCamera();
  await screen.findByRole('button', { name: 'Open Settings' });

  setPermission(true, true);
  act(() => [false, true].forEach((isFocused) => focusManager.setFocused(isFocused)));

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('the shutter is disabled until the camera is ready', async () => {
  renderCamera();
  expect(await screen.findByRole('button', { name: 'Take the photo' })).toBeDisabled();
});

test('only the re-encoded copy of a picture reaches the Privacy editor', async () => {
  const originalUri = writeTemporaryFile('original.jpg');
  const saveAsync = async () => ({ uri: writeTemporaryFile('encoded.jpg'), base64: '', width: 4, height: 3 });
  const image = { width: 4, height: 3, saveAsync, release() {} };
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release() {} });
  mockTakePicture.mockResolvedValue({ uri: originalUri });

  await pressShutter();

  await waitFor(() => expect(navigation.replace).toHaveBeenCalledWith('PrivacyEditor', expect.anything()));
  const [, { fileId }] = navigation.replace.mock.lastCall;
  expect(atob(await photoService.readDraftFileBase64(fileId))).toBe('encoded.jpg');
  expect(new File(originalUri).exists).toBe(false);
});

test('a failed capture is reported', async () => {
  mockTakePicture.mockRejectedValue(new Error('Image could not be captured.'));
  await pressShutter();
  await waitFor(() => expect(showNotice).toHaveBeenCalledWith(expect.objectContaining({ type: 'error' })));
});
