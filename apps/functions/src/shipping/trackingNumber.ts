import { calculateCheckDigit } from '@shelfwyrm/logic';
import type { ShippingService } from '@shelfwyrm/types';

/** The IMpb application identifier of a commercial mailer with a 9-digit mailer id. */
const APPLICATION_IDENTIFIER = '92';
const SERIAL_DIGIT_COUNT = 7;

/** The IMpb service type codes for tracking without extra services. */
const SERVICE_TYPE_CODES: Record<ShippingService, string> = {
  ground_advantage: '001',
  priority_mail: '055',
  priority_mail_express: '701',
};

/** Returns a 22-digit Intelligent Mail package barcode number. `serialNumber` wraps at 7 digits. */
export function createTrackingNumber(
  service: ShippingService,
  mailerId: string,
  serialNumber: number,
): string {
  if (!/^\d{9}$/.test(mailerId)) {
    throw new RangeError(`Expected 9 digits: mailerId=${mailerId}`);
  }
  if (!Number.isSafeInteger(serialNumber) || serialNumber < 0) {
    throw new RangeError(`Expected a non-negative integer: serialNumber=${serialNumber}`);
  }
  const serialDigits = String(serialNumber % 10 ** SERIAL_DIGIT_COUNT).padStart(
    SERIAL_DIGIT_COUNT,
    '0',
  );
  const digits = APPLICATION_IDENTIFIER + SERVICE_TYPE_CODES[service] + mailerId + serialDigits;
  return `${digits}${calculateCheckDigit(digits)}`;
}
