import { createProfile } from './account/createProfile';
import { getServerTime } from './account/getServerTime';
import { redeemPurchase } from './billing/redeemPurchase';
import { suggestProducts } from './catalog/suggestProducts';
import type { CallableHandlers } from './runtime/context';
import { identifyScan } from './scan/identifyScan';

export const callableHandlers: CallableHandlers = {
  createProfile,
  getServerTime,
  identifyScan,
  redeemPurchase,
  suggestProducts,
};
