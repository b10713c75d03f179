import type { CameraPreviewProps, PhotoService } from '@kinroam/app/src/services/platform/photos';
import { useEffect, useImperativeHandle } from 'react';

const DRAFT_CACHE_NAME = 'draft-photos';

function chooseFiles(maxCount: number): Promise<string[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: maxCount > 1,
    });
    input.addEventListener('change', () =>
      resolve(Array.from(input.files ?? [], (file) => URL.createObjectURL(file))),
    );
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** Shows nothing. The shutter opens the file chooser. */
function CameraPreview({ ref, onReady }: CameraPreviewProps): null {
  useImperativeHandle(ref, () => ({ takePicture: async () => (await chooseFiles(1))[0] ?? null }));
  useEffect(() => onReady(), [onReady]);
  return null;
}

async function readDraftBlob(fileId: string): Promise<Blob> {
  const response = await caches.match(`/${fileId}`, { cacheName: DRAFT_CACHE_NAME });
  if (response === undefined) throw new Error(`No draft file has fileId ${fileId}.`);
  return response.blob();
}

let isCameraAllowed = false;

export const browserPhotoService: PhotoService = {
  CameraPreview,
  getCameraPermission: async () => (isCameraAllowed ? 'granted' : 'undetermined'),
  async requestCameraPermission() {
    isCameraAllowed = true;
    return 'granted';
  },
  pickFromLibrary: chooseFiles,
  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
  async storeDraftFile(fileId, temporaryUri) {
    const blob = await (await fetch(temporaryUri)).blob();
    await (await caches.open(DRAFT_CACHE_NAME)).put(`/${fileId}`, new Response(blob));
  },
  getDraftFileUri: async (fileId) => URL.createObjectURL(await readDraftBlob(fileId)),
  async readDraftFileBase64(fileId) {
    const bytes = new Uint8Array(await (await readDraftBlob(fileId)).arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
  deleteDraftFile: async (fileId) => void (await (await caches.open(DRAFT_CACHE_NAME)).delete(`/${fileId}`)),
  deleteAllDraftFiles: async () => void (await caches.delete(DRAFT_CACHE_NAME)),
};
