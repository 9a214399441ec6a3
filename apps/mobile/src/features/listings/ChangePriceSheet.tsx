import { zodResolver } from '@hookform/resolvers/zod';
import { formatMoneyInput } from '@shelfwyrm/logic';
import type { Listing } from '@shelfwyrm/types';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useCallable } from '@/api/useCallable';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/sheets/Sheet';
import { SubmitButton } from '@/components/SubmitButton';
import { DOLLAR_INPUT_PROPS } from '@/features/marketplace/dollarInputProps';
import { createPriceTextSchema } from '@/features/marketplace/formSchemas';
import { usePlatform } from '@/platform/PlatformContext';
import { FeePreview } from './FeePreview';

export function ChangePriceSheet({
  listing,
  onClose,
}: {
  listing: Listing;
  onClose: () => void;
}): ReactNode {
  const { languageTag } = usePlatform().locale;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ priceCents: createPriceTextSchema(languageTag) })),
    defaultValues: {
      priceCents: listing.priceCents
        ? formatMoneyInput(listing.priceCents, 'USD', languageTag)
        : '',
    },
  });
  const changePrice = useCallable('changeListingPrice', { onSuccess: onClose });
  const submitForm = handleSubmit(({ priceCents }) =>
    changePrice.mutate({ listingId: listing.id, priceCents }),
  );
  return (
    <Sheet
      title="Change price"
      onClose={onClose}
      footer={<SubmitButton label="Save price" mutation={changePrice} onPress={submitForm} />}
    >
      <TextField control={control} name="priceCents" label="Price" {...DOLLAR_INPUT_PROPS} />
      <FeePreview priceText={useWatch({ control, name: 'priceCents' })} />
    </Sheet>
  );
}
