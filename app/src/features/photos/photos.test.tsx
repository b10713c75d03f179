import { MAX_PHOTO_BYTE_COUNT } from '@kinroam/domain/photos';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { renderHookWithServices, renderWithServices } from '../../../test/renderWithServices';
import { getUserStorageKey, writeStoredValue } from '../../services/storage';
import { applyDrag } from './boxDrag';
import { CameraScreen } from './CameraScreen';
import { importPhoto } from './importPhoto';
import { MemberPhoto } from './MemberPhoto';
import { listKeptPhotoIds, setBlurBoxes } from './photoDraft';
import { PrivacyEditorScreen } from './PrivacyEditorScreen';
import { uploadPhoto } from './uploadPhoto';
import { useMemoryCacheExpiry } from './useMemoryCacheExpiry';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const BOX = { x: 0.25, y: 0.25, w: 0.5, h: 0.5 };
const PHOTO = { fileId: 'file', width: 400, height: 300, blurBoxes: [], confirmedPhotoId: null };
const PLAIN_JPEG = '\xff\xd8\xff\xda\0\x02';
const JPEG_WITH_LOCATION = '\xff\xd8\xff\xe1\0\x0dGPSLatitude\xff\xda\0\x02';

describe('dragging', () => {
  const dragOnBox = (origin, position) =>
    applyDrag({ blurBoxes: [BOX], selectedIndex: 0 }, { origin, position }, { width: 400, height: 400 })
      .blurBoxes;

  test('from a corner resizes the box', () => {
    expect(dragOnBox({ x: 0.75, y: 0.75 }, { x: 1, y: 0.5 })).toEqual([{ ...BOX, w: 0.75, h: 0.25 }]);
  });

  test('from inside moves the box', () => {
    expect(dragOnBox({ x: 0.5, y: 0.5 }, { x: 0.75, y: 0.5 })).toEqual([{ ...BOX, x: 0.5 }]);
  });

  test('from elsewhere draws another box', () => {
    expect(dragOnBox({ x: 0, y: 0 }, { x: 0.125, y: 0.5 })).toEqual([BOX, { x: 0, y: 0, w: 0.125, h: 0.5 }]);
  });
});

test('after its boxes change, the version that a lost reply published is not kept', () => {
  const draft = { localPhotos: [{ ...PHOTO, confirmedPhotoId: 'first' }], removedPhotoIds: [] };

  expect(listKeptPhotoIds(setBlurBoxes(draft, 'file', [BOX]), ['other', 'first'])).toEqual(['other']);
});

test('an import lowers the JPEG quality until the photo fits, and deletes the other files', async () => {
  const saveAsync = async ({ compress }) => ({
    uri: `quality-${compress}`,
    base64: 'A'.repeat(compress > 0.5 ? MAX_PHOTO_BYTE_COUNT * 2 : 4),
  });
  const image = { width: 800, height: 600, saveAsync, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release: jest.fn() });
  const photoService = { deleteTemporaryFile: jest.fn(), storeDraftFile: jest.fn(async () => {}) };

  const { fileId } = await importPhoto(photoService, 'picked');

  expect(photoService.storeDraftFile).toHaveBeenCalledWith(fileId, 'quality-0.5');
  expect(photoService.deleteTemporaryFile.mock.calls.flat()).toEqual([
    'picked',
    'quality-0.8',
    'quality-0.65',
  ]);
});

test('an import onto a full disk leaves no temporary file', async () => {
  const image = {
    width: 8,
    height: 6,
    saveAsync: async () => ({ uri: 'saved', base64: 'AAAA' }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release: jest.fn() });
  const photoService = {
    deleteTemporaryFile: jest.fn(),
    storeDraftFile: jest.fn().mockRejectedValue(new Error('ENOSPC')),
  };

  await expect(importPhoto(photoService, 'picked')).rejects.toMatchObject({ reason: 'storage_full' });

  expect(photoService.deleteTemporaryFile.mock.calls.flat()).toEqual(['picked', 'saved']);
});

test('a photo is not uploaded as another user', async () => {
  const auth = { authStateReady: async () => {}, currentUser: { uid: 'second' } };

  await expect(uploadPhoto({ auth }, 'first', {}, jest.fn())).rejects.toMatchObject({
    reason: 'session_expired',
  });
});

describe('a published photo', () => {
  test('offers Retry when the ID token cannot be refreshed', async () => {
    const getIdToken = jest.fn().mockRejectedValueOnce(new Error('Offline.')).mockResolvedValue('token');
    const auth = { authStateReady: async () => {}, currentUser: { getIdToken } };
    renderWithServices(<MemberPhoto photoId="photo" variant="full" requiresToken />, { auth });

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    await waitFor(() =>
      expect(screen.UNSAFE_getByType(Image).props.source.headers).toEqual({ Authorization: 'Bearer token' }),
    );
  });

  test('that failed offline loads after the reconnection', () => {
    onlineManager.setOnline(false);
    renderWithServices(<MemberPhoto photoId="photo" variant="thumbnail" requiresToken={false} />);
    act(() => screen.UNSAFE_getByType(Image).props.onError());

    act(() => onlineManager.setOnline(true));

    expect(screen.UNSAFE_queryByType(Image)).not.toBeNull();
  });

  test('leaves the memory cache with the app', () => {
    const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
    renderHookWithServices(useMemoryCacheExpiry);

    focusManager.setFocused(false);
    focusManager.setFocused(undefined);

    expect(clearMemoryCache).toHaveBeenCalled();
  });
});

describe('Privacy editor', () => {
  async function renderEditor(jpeg, photo) {
    await writeStoredValue(getUserStorageKey(null, 'photoDraft:test'), {
      localPhotos: [photo],
      removedPhotoIds: [],
    });
    const photos = {
      getDraftFileUri: async () => 'file:///photo.jpg',
      readDraftFileBase64: async () => btoa(jpeg),
    };
    renderWithServices(<PrivacyEditorScreen />, {
      routeParams: { draftName: 'test', fileId: 'file' },
      platform: { photos },
    });
  }

  test('a photo that still holds a location cannot be confirmed', async () => {
    await renderEditor(JPEG_WITH_LOCATION, PHOTO);

    await screen.findByText(/couldn’t remove the location/);
    expect(screen.getByRole('checkbox')).toBeDisabled();
  });

  test('adding a box without a gesture clears the confirmation', async () => {
    await renderEditor(PLAIN_JPEG, { ...PHOTO, confirmedPhotoId: 'first' });
    await screen.findByText('No location data in this photo');

    fireEvent.press(screen.getByRole('button', { name: 'Add blur' }));

    await waitFor(() => expect(screen.getByRole('checkbox')).not.toBeChecked());
  });
});

test('after the camera is denied, the screen leads to Settings', async () => {
  const platform = { photos: { getCameraPermission: async () => 'denied' } };
  const services = renderWithServices(<CameraScreen />, { routeParams: { draftName: 'test' }, platform });

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  await waitFor(() => expect(services.platform.links.openSettings).toHaveBeenCalled());
});
