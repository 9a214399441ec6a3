import { receiveCarrierEvent } from '@shelfwyrm/functions/orders/receiveCarrierEvent';
import { DAY_MS, HOUR_MS } from '@shelfwyrm/logic';
import { beforeAll, describe, expect, it } from 'vitest';
import { postCarrierEvent, signCarrierEvent } from '../../dev/fakes/fakeCarrier';
import { functionsOrigin, ports, serverDependencies } from '../support/emulators';
import { getRejectionCode } from '../support/marketplace';
import { createSale, readOrder } from '../support/orders';

it('stays delivered, with one entry, after duplicates and a late transit event', async () => {
  const { id, trackingNumber, createdAt } = (await createSale('label_bought')).order;
  const delivery = { trackingNumber, text: 'Delivered', id: 'delivery', at: 2_000 };
  await postCarrierEvent(ports, delivery);
  const { deadlineAt } = await readOrder(id);
  expect(deadlineAt).toBeGreaterThanOrEqual(createdAt + 3 * DAY_MS);

  await postCarrierEvent(ports, delivery);
  await postCarrierEvent(ports, { ...delivery, id: 'duplicate' });
  await postCarrierEvent(ports, { trackingNumber, text: 'Accepted', id: 'transit', at: 1_000 });
  expect(await readOrder(id)).toMatchObject({
    status: 'delivered',
    deadlineAt,
    carrierEvents: [{ id: 'transit' }, { id: 'delivery' }],
  });
});

describe('refusals', () => {
  let order;
  const signEvent = (fields = {}) =>
    signCarrierEvent({ trackingNumber: order.trackingNumber, text: 'Delivered', ...fields });

  beforeAll(async () => {
    ({ order } = await createSale('label_bought'));
  });

  it.each([
    [
      'no signature',
      401,
      () => ({ ...signEvent(), headers: { 'content-type': 'application/json' } }),
    ],
    ['a stale signature', 401, () => signEvent({ signedAt: new Date(Date.now() - HOUR_MS) })],
    [
      'a tampered body',
      401,
      () => ({ ...signEvent({ text: 'Accepted' }), body: signEvent().body }),
    ],
    ['no body', 401, () => ({})],
    ['an invalid field', 400, () => signEvent({ at: -1 })],
    ['an unknown trackingNumber', 404, () => signEvent({ trackingNumber: '0'.repeat(22) })],
  ])('answers a request that has %s with %i', async (_fault, expectedStatus, createRequest) => {
    const response = await fetch(`${functionsOrigin}/carrierEvents`, {
      method: 'POST',
      ...createRequest(),
    });
    expect(response.status).toBe(expectedStatus);
    expect(await readOrder(order.id)).toEqual(order);
  });

  it('refuses a signed event when no secret is configured', async () => {
    const context = { ...serverDependencies, now: Date.now(), getCarrierWebhookSecret: () => null };
    const { body, headers } = signEvent();
    const result = receiveCarrierEvent(context, { rawBody: Buffer.from(body), headers });
    expect(await getRejectionCode(result)).toBe('permission_denied');
  });
});
