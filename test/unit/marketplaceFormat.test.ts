import {
  listingSchema,
  messageSchema,
  moderationActionSchema,
  offerSchema,
  orderSchema,
  publicProfileSchema,
  ratingSchema,
  reportSchema,
} from '@shelfwyrm/types';
import { expect, it } from 'vitest';
import documents from '../fixtures/formatV1/marketplace.json';

const SCHEMA_BY_COLLECTION = {
  publicProfiles: publicProfileSchema,
  listings: listingSchema,
  offers: offerSchema,
  messages: messageSchema,
  orders: orderSchema,
  ratings: ratingSchema,
  reports: reportSchema,
  moderationActions: moderationActionSchema,
};

it.each(Object.entries(SCHEMA_BY_COLLECTION))(
  'opens a format 1 document of %s whole',
  (collection, schema) => {
    const [, document] = Object.entries(documents).find(
      ([path]) => path.split('/').at(-2) === collection,
    );
    expect(schema.parse(document)).toMatchObject(document);
  },
);
