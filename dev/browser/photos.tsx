import type { PhotoService } from '@kinroam/app/src/services/platform/photos';

export const browserPhotoService: PhotoService = {};
