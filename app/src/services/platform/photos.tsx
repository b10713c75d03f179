import { Camera, CameraView } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useImperativeHandle, useRef, type ComponentType, type ReactElement, type Ref } from 'react';
import { toPermission, type Permission } from './permission';

export type CameraPermission = Permission;

export interface CameraHandle {
  /** Resolves to a temporary file, or to null when no picture was taken. */
  takePicture(): Promise<string | null>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  onReady(): void;
  onError(): void;
}

export interface PhotoService {
  /** Fills its parent. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  getCameraPermission(): Promise<CameraPermission>;
  requestCameraPermission(): Promise<CameraPermission>;
  /** Resolves to temporary copies, which still carry their metadata. Empty when the user cancels. */
  pickFromLibrary(maxCount: number): Promise<string[]>;
  deleteTemporaryFile(uri: string): void;
  /** Moves a temporary file to where it survives a restart. */
  storeDraftFile(fileId: string, temporaryUri: string): Promise<void>;
  /** Do not persist the result: iOS moves the app's directory at each update. */
  getDraftFileUri(fileId: string): Promise<string>;
  readDraftFileBase64(fileId: string): Promise<string>;
  deleteDraftFile(fileId: string): Promise<void>;
  deleteAllDraftFiles(): Promise<void>;
}

const FILL_STYLE = { flex: 1 };

function CameraPreview({ ref, onReady, onError }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePicture: async () => (await cameraRef.current?.takePictureAsync())?.uri ?? null,
  }));
  return (
    <CameraView
      ref={cameraRef}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={FILL_STYLE}
    />
  );
}

function getDraftDirectory(): Directory {
  return new Directory(Paths.document, 'draft-photos');
}

function getDraftFile(fileId: string): File {
  return new File(getDraftDirectory(), `${fileId}.jpg`);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const photoService: PhotoService = {
  CameraPreview,
  getCameraPermission: () => Camera.getCameraPermissionsAsync().then(toPermission),
  requestCameraPermission: () => Camera.requestCameraPermissionsAsync().then(toPermission),

  // The system picker needs no permission.
  async pickFromLibrary(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return (assets ?? []).map(({ uri }) => uri);
  },

  deleteTemporaryFile: (uri) => deleteIfPresent(new File(uri)),
  async storeDraftFile(fileId, temporaryUri) {
    getDraftDirectory().create({ idempotent: true });
    await new File(temporaryUri).move(getDraftFile(fileId));
  },
  getDraftFileUri: async (fileId) => getDraftFile(fileId).uri,
  readDraftFileBase64: (fileId) => getDraftFile(fileId).base64(),
  deleteDraftFile: async (fileId) => deleteIfPresent(getDraftFile(fileId)),
  deleteAllDraftFiles: async () => deleteIfPresent(getDraftDirectory()),
};
