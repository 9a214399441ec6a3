import { onDocumentUpdated } from 'firebase-functions/firestore';
import type { HttpsOptions } from 'firebase-functions/https';
import { copyDisplayName } from './account/copyDisplayName';
import { callableHandlers } from './callableHandlers';
import type { ServerDependencies } from './dependencies';
import { handleMediaRequest } from './media/handleMediaRequest';
import { defineCallables } from './runtime/defineCallables';
import { defineAuthenticatedEndpoint } from './runtime/defineEndpoint';

const INFERENCE_OPTIONS = { memory: '2GiB', cpu: 2, concurrency: 2 } satisfies HttpsOptions;
const MEDIA_OPTIONS = { memory: '1GiB', concurrency: 20 } satisfies HttpsOptions;

/** Returns every Cloud Function, by its deployed name. */
export function createFunctions(dependencies: ServerDependencies): Record<string, unknown> {
  return {
    ...defineCallables(dependencies, callableHandlers, { identifyScan: INFERENCE_OPTIONS }),

    media: defineAuthenticatedEndpoint(dependencies, MEDIA_OPTIONS, handleMediaRequest),

    onUserUpdated: onDocumentUpdated(
      { document: 'users/{userId}', retry: true },
      async ({ data, params }) => {
        if (data?.before.get('displayName') === data?.after.get('displayName')) return;
        await copyDisplayName(dependencies.firestore, params.userId);
      },
    ),
  };
}
