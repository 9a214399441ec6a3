import { expect, it } from 'vitest';
import { canRate, transitionLinkedOrder, transitionOrder } from '../src';
import { addDays, createOrder, EVENTS, NOW, PENDING_CHARGE } from './orderFixtures';

const PARAMETERS_BY_STATE = {
  charging: ['pending_payment', { pendingPayment: PENDING_CHARGE }],
  paid_waiting: ['paid_escrow', { deadlineAt: null }],
  delivered_waiting: ['delivered', { deadlineAt: null }],
  disputed_unshipped: ['disputed', { trackingNumber: null }],
};

function createTradeOrder(state) {
  const [status, fields] = PARAMETERS_BY_STATE[state] ?? [state];
  return createOrder(status, { linkedOrderId: 'linked', payoutCents: 0, ...fields });
}

function transitionTrade(state, linkedState, eventName) {
  const linkedOrder = createTradeOrder(linkedState);
  const order = transitionOrder(createTradeOrder(state), EVENTS[eventName], NOW, linkedOrder);
  return [order, transitionLinkedOrder(linkedOrder, order, NOW)];
}

it.each([
  ['charging', 'pending_payment', 'captured', ['paid_escrow', null], ['pending_payment', 0]],
  ['charging', 'paid_waiting', 'captured', ['paid_escrow', 5], ['paid_escrow', 5]],
  ['pending_payment', 'pending_payment', 'deadline', ['canceled', null], ['canceled', null]],
  ['pending_payment', 'paid_waiting', 'deadline', ['canceled', null], ['refunded', null]],
  ['pending_payment', 'charging', 'deadline', ['pending_payment', 0], ['pending_payment', 0]],
  ['paid_waiting', 'pending_payment', 'buyerCancel', ['refunded', null], ['canceled', null]],
  ['paid_escrow', 'paid_escrow', 'buyerCancel', ['refunded', null], ['refunded', null]],
  ['paid_escrow', 'paid_escrow', 'deadline', ['refunded', null], ['refunded', null]],
  ['paid_escrow', 'paid_escrow', 'suspension', ['refunded', null], ['refunded', null]],
  ['paid_escrow', 'paid_escrow', 'label', ['label_bought', 7], ['paid_escrow', 0]],
  ['paid_escrow', 'label_bought', 'deadline', ['disputed', null], ['disputed', null]],
  ['paid_escrow', 'label_bought', 'suspension', ['disputed', null], ['disputed', null]],
  ['label_bought', 'paid_escrow', 'dispute', ['disputed', null], ['disputed', null]],
  ['in_transit', 'delivered_waiting', 'deadline', ['disputed', null], ['disputed', null]],
  ['in_transit', 'delivered_waiting', 'lost', ['disputed', null], ['disputed', null]],
  ['in_transit', 'in_transit', 'delivered', ['delivered', null], ['in_transit', 0]],
  ['delivered_waiting', 'in_transit', 'deadline', ['delivered', null], ['in_transit', 0]],
  ['in_transit', 'delivered_waiting', 'delivered', ['delivered', 3], ['delivered', 3]],
  ['delivered', 'delivered', 'confirm', ['completed', null], ['delivered', 0]],
  ['delivered', 'completed', 'deadline', ['completed', null], ['completed', null]],
  ['delivered', 'completed', 'dispute', ['disputed', null], ['completed', null]],
  ['disputed', 'disputed_unshipped', 'release', ['completed', null], ['disputed', null]],
  ['disputed_unshipped', 'disputed', 'refund', ['refunded', null], ['disputed', null]],
])('%s linked to %s + %s -> %j and %j', (state, linkedState, eventName, ...expectedStates) => {
  expect(transitionTrade(state, linkedState, eventName)).toMatchObject(
    expectedStates.map(([status, dayCount]) => ({ status, deadlineAt: addDays(dayCount) })),
  );
});

it.each([
  ['paid_waiting', 'pending_payment', 'label', 'order_state_changed'],
  ['paid_waiting', 'charging', 'buyerCancel', 'payment_pending'],
  ['paid_escrow', 'label_bought', 'buyerCancel', 'order_state_changed'],
  ['paid_escrow', 'label_bought', 'sellerCancel', 'order_state_changed'],
  ['delivered_waiting', 'in_transit', 'confirm', 'order_state_changed'],
  ['disputed_unshipped', 'disputed', 'release', 'order_state_changed'],
])('%s linked to %s refuses %s with %s', (state, linkedState, eventName, code) => {
  expect(() => transitionTrade(state, linkedState, eventName)).toThrow(
    expect.objectContaining({ code }),
  );
});

it('lets only the recipient rate a completed trade order, once', () => {
  const order = createTradeOrder('completed');
  expect(canRate(order, 'buyer')).toBe(true);
  expect(canRate(order, 'seller')).toBe(false);
  expect(canRate({ ...order, ratedRoles: ['buyer'] }, 'buyer')).toBe(false);
});
