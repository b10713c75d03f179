import { onSchedule } from 'firebase-functions/scheduler';
import type { FunctionGroup } from '../core/functionGroup';
import { purgePhotos } from './purgePhotos';
import { createServePhoto } from './servePhoto';
import { uploadPhoto } from './uploadPhoto';

export const photoFunctions: FunctionGroup = {
  operations: [uploadPhoto],
  createEventFunctions: (dependencies) => ({
    servePhoto: createServePhoto(dependencies),
    purgePhotos: onSchedule(
      { schedule: 'every 1 hours', memory: '256MiB', maxInstances: 1, timeoutSeconds: 540 },
      () => purgePhotos(dependencies),
    ),
  }),
};
