import { canRate, getCounterpartyId } from '@shelfwyrm/logic';
import { AppError, type Rating } from '@shelfwyrm/types';
import { AggregateField, type Firestore } from 'firebase-admin/firestore';
import { getPublicProfiles, getUsers, readActiveUser } from '../account/users';
import { readOrder, requireRole, saveOrder } from '../orders/orders';
import type { CallableHandler } from '../runtime/context';
import { getCollection, type Collection } from '../runtime/documents';
import { runUnitOfWork } from '../runtime/unitOfWork';

export function getRatings(firestore: Firestore): Collection<Rating> {
  return getCollection(firestore, 'ratings');
}

export const rateOrder: CallableHandler<'rateOrder'> = (context, { orderId, stars, comment }) =>
  runUnitOfWork(context, async (work) => {
    const { firestore, transaction } = work;
    const order = await readOrder(work, orderId);
    const role = requireRole(context, order);
    if (order.ratedRoles.includes(role)) return {};
    if (!canRate(order, role))
      throw new AppError(
        'order_state_changed',
        `Order cannot be rated: orderId=${orderId} role=${role}`,
      );

    const fromUserId = context.caller.userId;
    const toUserId = getCounterpartyId(order, fromUserId);
    await Promise.all(
      order.partyIds.map((userId) => readActiveUser(firestore, userId, transaction)),
    );
    const totalsQuery = getRatings(firestore)
      .where('toUserId', '==', toUserId)
      .aggregate({ count: AggregateField.count(), starSum: AggregateField.sum('stars') });
    const { count, starSum } = (await transaction.get(totalsQuery)).data();
    const summary = { ratingCount: count + 1, ratingAvg: (starSum + stars) / (count + 1) };
    const rating: Rating = {
      id: `${orderId}_${role}`,
      orderId,
      fromUserId,
      toUserId,
      stars,
      comment,
      createdAt: work.now,
    };

    transaction.create(getRatings(firestore).doc(rating.id), rating);
    transaction.update(getUsers(firestore).doc(toUserId), summary);
    transaction.update(getPublicProfiles(firestore).doc(toUserId), summary);
    saveOrder(work, { ...order, ratedRoles: [...order.ratedRoles, role] });
    return {};
  });
