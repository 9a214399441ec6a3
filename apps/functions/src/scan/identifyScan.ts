import { DAY_MS } from '@shelfwyrm/logic';
import {
  AppError,
  CONFIDENCE_THRESHOLD,
  identificationSchema,
  type CallableResponse,
  type Identification,
} from '@shelfwyrm/types';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { enforceRateLimit } from '../account/rateLimit';
import type { CallableHandler, CallContext } from '../runtime/context';
import { findDocument, getCollection } from '../runtime/documents';
import { runWithTimeout } from '../runtime/runWithTimeout';
import { runTransaction } from '../runtime/unitOfWork';
import { chargeScan, readChargeSource } from './scanUsage';

const RESULT_RETENTION_MS = DAY_MS;

/** A charged result, kept so that a retry of the same request is not charged again. */
interface StoredScanResult {
  response: CallableResponse<'identifyScan'>;
  /** The field of the collection's TTL policy. */
  expiresAt: Timestamp;
}

function isChargeable({ result }: Identification): boolean {
  const { name = 0, brand = 0 } = result?.confidence ?? {};
  return Math.max(name, brand) >= CONFIDENCE_THRESHOLD;
}

async function identifyBeforeDeadline(
  context: CallContext,
  image: Buffer,
): Promise<Identification> {
  const { userId } = context.caller;
  try {
    const identification = await runWithTimeout(context.scanTimeoutMs, 'scan_timeout', (signal) =>
      context.scanIdentifier.identifyImage(image, { userId, signal }),
    );
    return identificationSchema.parse(identification);
  } catch (error) {
    if (error instanceof AppError) throw error;
    logger.error('Identification failed', error);
    throw new AppError('scan_failed', `Identification failed: userId=${userId}`);
  }
}

export const identifyScan: CallableHandler<'identifyScan'> = async (
  context,
  { requestId, imageBase64 },
) => {
  const { firestore, caller, now } = context;
  const reference = getCollection<StoredScanResult>(
    firestore,
    `users/${caller.userId}/scanResults`,
  ).doc(requestId);
  const storedResult = await findDocument(reference);
  if (storedResult) return storedResult.response;

  await readChargeSource(context);
  await enforceRateLimit(context, 'scan');
  const identification = await identifyBeforeDeadline(context, Buffer.from(imageBase64, 'base64'));
  if (!isChargeable(identification)) return { ...identification, isCharged: false };

  return runTransaction(firestore, async (transaction) => {
    const concurrentResult = await findDocument(reference, transaction);
    if (concurrentResult) return concurrentResult.response;
    chargeScan(context, transaction, await readChargeSource(context, transaction));
    const response = { ...identification, isCharged: true };
    transaction.create(reference, {
      response,
      expiresAt: Timestamp.fromMillis(now + RESULT_RETENTION_MS),
    });
    return response;
  });
};
