export type PhotoService = object;

export const photoService: PhotoService = {};
