import { createProfile } from './account/createProfile';
import { getServerTime } from './account/getServerTime';
import { redeemPurchase } from './billing/redeemPurchase';
import { suggestProducts } from './catalog/suggestProducts';
import { validateAddress } from './shipping/addresses';
import { registerPayoutAccount } from './account/registerPayoutAccount';
import { createListing } from './listings/createListing';
import { changeListingPrice, endListing } from './listings/editListing';
import { counterOffer, makeOffer } from './offers/proposeTerms';
import { acceptOffer, declineOffer } from './offers/answerOffer';
import { markOfferRead } from './offers/unreadState';
import { createReport } from './moderation/createReport';
import { moderateTarget, undoModeration } from './moderation/moderateTarget';
import { checkout, getCheckoutQuote, payOrder } from './orders/checkout';
import {
  cancelOrder,
  confirmReceipt,
  disputeOrder,
  getDeliveryAddress,
  getRates,
} from './orders/partyActions';
import { buyLabel } from './orders/buyLabel';
import { resolveDispute, resolvePayment } from './orders/staffActions';
import { rateOrder } from './ratings/rateOrder';
import { deleteAccount } from './deletion/deleteAccount';
import { findPaintColors } from './catalog/findPaintColors';
import type { CallableHandlers } from './runtime/context';
import { identifyScan } from './scan/identifyScan';

export const callableHandlers: CallableHandlers = {
  createProfile,
  getServerTime,
  identifyScan,
  redeemPurchase,
  suggestProducts,
  validateAddress,
  registerPayoutAccount,
  createListing,
  changeListingPrice,
  endListing,
  counterOffer,
  makeOffer,
  acceptOffer,
  declineOffer,
  markOfferRead,
  createReport,
  moderateTarget,
  undoModeration,
  checkout,
  getCheckoutQuote,
  payOrder,
  cancelOrder,
  confirmReceipt,
  disputeOrder,
  getDeliveryAddress,
  getRates,
  buyLabel,
  resolveDispute,
  resolvePayment,
  rateOrder,
  deleteAccount,
  findPaintColors,
};
