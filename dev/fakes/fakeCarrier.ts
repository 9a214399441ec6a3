import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { CARRIER_CODE_BY_TEXT, type CarrierEventText } from '../control/devCommands';
import { getFunctionsOrigin, type Ports } from '../emulators/ports';

export const DEV_CARRIER_WEBHOOK_SECRET = `whsec_${Buffer.from('emulator-only-carrier-secret').toString('base64')}`;

interface FakeCarrierEvent {
  trackingNumber: string;
  text: CarrierEventText;
  id?: string;
  at?: number;
  signedAt?: Date;
}

export function signCarrierEvent({
  trackingNumber,
  text,
  id = randomUUID(),
  at = Date.now(),
  signedAt = new Date(),
}: FakeCarrierEvent): { body: string; headers: Record<string, string> } {
  const body = JSON.stringify({ trackingNumber, code: CARRIER_CODE_BY_TEXT[text], text, at });
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(signedAt.getTime() / 1000)),
    'webhook-signature': new Webhook(DEV_CARRIER_WEBHOOK_SECRET).sign(id, signedAt, body),
  };
  return { body, headers };
}

/** Posts a signed event to the emulated carrier endpoint. */
export async function postCarrierEvent(ports: Ports, event: FakeCarrierEvent): Promise<void> {
  const response = await fetch(`${getFunctionsOrigin(ports)}/carrierEvents`, {
    method: 'POST',
    ...signCarrierEvent(event),
  });
  if (!response.ok)
    throw new Error(
      `Carrier event rejected: status=${response.status} body=${await response.text()}`,
    );
}
