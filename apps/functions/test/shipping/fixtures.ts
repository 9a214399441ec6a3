export const ADDRESS = {
  fullName: 'Ada Byron',
  street: '350 Fifth Avenue',
  unit: '',
  city: 'New York',
  state: 'NY',
  zip: '10118',
  country: 'US',
};

export const PARCEL = { lengthIn: 6, widthIn: 4, heightIn: 2, weightOz: 8, isGroundOnly: false };

export const MAILER_ID = '900000001';
