import { calculateFees } from '@shelfwyrm/logic';
import { AppError, type Exchange, type Order } from '@shelfwyrm/types';
import type { PostagePermit, ServerDependencies } from '../dependencies';
import type { UnitOfWork } from '../runtime/unitOfWork';
import { calculateRates } from '../shipping/rates';
import { calculateZone } from '../shipping/zones';
import { getOrderAddresses, saveOrder, type OrderAddresses } from './orders';

type OrderTerms = Exchange & Pick<Order, 'itemCents' | 'parcel' | 'offerId' | 'linkedOrderId'>;

export interface OrderDraft {
  order: Order;
  addresses: OrderAddresses;
}

/** An order needs both a gateway and a permit; with only one, money could be taken for nothing. */
export function requirePostagePermit({
  paymentGateway,
  getPostagePermit,
}: ServerDependencies): PostagePermit {
  const permit = getPostagePermit();
  if (!paymentGateway || !permit)
    throw new AppError(
      'checkout_unavailable',
      'A PaymentGateway and a postage permit must both be configured',
    );
  return permit;
}

/** Prices an order. Its rates are fixed here, so a later table cannot change what the label costs. */
export function draftOrder(terms: OrderTerms, addresses: OrderAddresses): OrderDraft {
  const rates = calculateRates(terms.parcel, calculateZone(addresses.from.zip, addresses.to.zip));
  const order: Order = {
    ...terms,
    ...calculateFees(terms.itemCents),
    status: 'pending_payment',
    rates,
    shippingCents: Math.min(...rates.map((rate) => rate.priceCents)),
    shippingUpgradeCents: 0,
    paymentRef: null,
    pendingPayment: null,
    wasDeclined: false,
    rateId: null,
    labelUrl: null,
    trackingNumber: null,
    carrierEvents: [],
    dispute: null,
    ratedRoles: [],
  };
  return { order, addresses };
}

export function createOrder(work: UnitOfWork, { order, addresses }: OrderDraft): void {
  saveOrder(work, order);
  work.queueWrite((transaction) =>
    transaction.create(getOrderAddresses(work.firestore).doc(order.id), addresses),
  );
}
