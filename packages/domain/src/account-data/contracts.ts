import { z } from 'zod';
import { defineContract, emptyPayloadSchema } from '../callable';
import { exportCursorSchema, exportPageSchema } from './accountExport';

/** Ends every session of the caller at once. The data is deleted afterwards, in the background. */
export const deleteAccountContract = defineContract({
  name: 'deleteAccount',
  access: 'account',
  request: z.object({ shouldDeleteReviews: z.boolean() }),
  response: emptyPayloadSchema,
});

export const exportAccountDataContract = defineContract({
  name: 'exportAccountData',
  access: 'account',
  request: z.object({ cursor: exportCursorSchema.nullable() }),
  response: exportPageSchema,
});
