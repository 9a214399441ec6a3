import { AppError, type ShippingAddress } from '@shelfwyrm/types';
import type { CallableHandler } from '../runtime/context';

export async function assertValidUsAddress({
  country,
  state,
  zip,
}: ShippingAddress): Promise<void> {
  const { default: zipcodes } = await import('zipcodes');
  if (country !== 'US' || zipcodes.lookup(zip.slice(0, 5))?.state !== state) {
    throw new AppError('address_invalid', 'The ZIP code is not in the given US state');
  }
}

export const validateAddress: CallableHandler<'validateAddress'> = async (_context, address) => {
  await assertValidUsAddress(address);
  return {};
};
