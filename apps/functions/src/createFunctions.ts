import type { Message, Report } from '@shelfwyrm/types';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import type { HttpsOptions } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { copyDisplayName } from './account/copyDisplayName';
import { callableHandlers } from './callableHandlers';
import type { ServerDependencies } from './dependencies';
import { handleMediaRequest } from './media/handleMediaRequest';
import { applySuspension } from './moderation/applySuspension';
import { refreshListingVisibility } from './moderation/refreshListingVisibility';
import { markOfferUnread } from './offers/unreadState';
import { receiveCarrierEvent } from './orders/receiveCarrierEvent';
import { processDeadlines } from './processDeadlines';
import { createServerContext } from './runtime/createContext';
import { defineCallables } from './runtime/defineCallables';
import { defineAuthenticatedEndpoint, defineEndpoint } from './runtime/defineEndpoint';

const INFERENCE_OPTIONS = { memory: '2GiB', cpu: 2, concurrency: 2 } satisfies HttpsOptions;
const CATALOG_OPTIONS = { memory: '1GiB' } satisfies HttpsOptions;
const LONG_RUNNING_OPTIONS = { memory: '512MiB', timeoutSeconds: 540 } satisfies HttpsOptions;
const MEDIA_OPTIONS = { memory: '1GiB', concurrency: 20 } satisfies HttpsOptions;

/** Returns every Cloud Function, by its deployed name. */
export function createFunctions(dependencies: ServerDependencies): Record<string, unknown> {
  return {
    ...defineCallables(dependencies, callableHandlers, {
      identifyScan: INFERENCE_OPTIONS,
      createListing: INFERENCE_OPTIONS,
      suggestProducts: CATALOG_OPTIONS,
      deleteAccount: LONG_RUNNING_OPTIONS,
    }),

    media: defineAuthenticatedEndpoint(dependencies, MEDIA_OPTIONS, handleMediaRequest),

    carrierEvents: defineEndpoint({}, async (request, response) => {
      await receiveCarrierEvent(await createServerContext(dependencies), request);
      response.sendStatus(204);
    }),

    processDeadlines: onSchedule(
      { schedule: 'every 1 minutes', ...LONG_RUNNING_OPTIONS },
      async () => processDeadlines(await createServerContext(dependencies)),
    ),

    onUserUpdated: onDocumentUpdated(
      { document: 'users/{userId}', retry: true },
      async ({ data, params }) => {
        const hasChanged = (field: string): boolean =>
          data?.before.get(field) !== data?.after.get(field);
        if (hasChanged('displayName')) await copyDisplayName(dependencies, params.userId);
        if (hasChanged('country'))
          await applySuspension(await createServerContext(dependencies), params.userId);
      },
    ),

    onReportCreated: onDocumentCreated(
      { document: 'reports/{reportId}', retry: true },
      async ({ data }) => {
        const report = data?.data() as Report | undefined;
        if (report?.targetType !== 'listing' || report.source !== 'user') return;
        await refreshListingVisibility(await createServerContext(dependencies), report.targetId);
      },
    ),

    onMessageCreated: onDocumentCreated(
      { document: 'offers/{offerId}/messages/{messageId}', retry: true },
      async ({ data, params }) => {
        const message = data?.data() as Message | undefined;
        if (message?.kind !== 'text' || !message.senderId) return;
        await markOfferUnread(
          await createServerContext(dependencies),
          params.offerId,
          message.senderId,
        );
      },
    ),
  };
}
