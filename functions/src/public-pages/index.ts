import { PUBLIC_PAGES_FUNCTION_NAME } from '@kinroam/domain/account-data';
import { onRequest } from 'firebase-functions/https';
import { DEFAULT_RUNTIME_OPTIONS } from '../core/callable';
import type { FunctionGroup } from '../core/functionGroup';
import { servePublicPage } from './servePublicPage';

export const publicPageFunctions: FunctionGroup = {
  operations: [],
  createEventFunctions: ({ getSettings }) => ({
    [PUBLIC_PAGES_FUNCTION_NAME]: onRequest(DEFAULT_RUNTIME_OPTIONS, (request, response) =>
      servePublicPage(getSettings(), request, response),
    ),
  }),
};
