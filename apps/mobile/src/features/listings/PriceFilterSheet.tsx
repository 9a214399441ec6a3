import { zodResolver } from '@hookform/resolvers/zod';
import { formatMoneyInput } from '@shelfwyrm/logic';
import { LIMITS } from '@shelfwyrm/types';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { PriceRange } from '@/api/queries';
import { ButtonRow } from '@/components/ButtonRow';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/sheets/Sheet';
import { DOLLAR_INPUT_PROPS } from '@/features/marketplace/dollarInputProps';
import { parseDollars } from '@/features/marketplace/formSchemas';
import { usePlatform } from '@/platform/PlatformContext';

const FULL_RANGE: PriceRange = { minCents: 0, maxCents: LIMITS.maxPriceCents };

interface PriceFilterSheetProps {
  value: PriceRange | null;
  onChange: (range: PriceRange | null) => void;
  onClose: () => void;
}

export function PriceFilterSheet({ value, onChange, onClose }: PriceFilterSheetProps): ReactNode {
  const { languageTag } = usePlatform().locale;
  const formatBound = (bound: keyof PriceRange): string =>
    value && value[bound] !== FULL_RANGE[bound]
      ? formatMoneyInput(value[bound], 'USD', languageTag)
      : '';
  const createBoundSchema = (bound: keyof PriceRange): z.ZodType<number, string> =>
    z
      .string()
      .transform((text) =>
        text.trim() === '' ? FULL_RANGE[bound] : parseDollars(text, languageTag),
      )
      .pipe(z.int('Enter a price'));
  const schema = z
    .object({ minCents: createBoundSchema('minCents'), maxCents: createBoundSchema('maxCents') })
    .refine(({ minCents, maxCents }) => minCents <= maxCents, {
      path: ['maxCents'],
      message: 'Enter at least the minimum',
    });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { minCents: formatBound('minCents'), maxCents: formatBound('maxCents') },
  });

  function applyRange(range: PriceRange): void {
    onChange(
      range.minCents === FULL_RANGE.minCents && range.maxCents === FULL_RANGE.maxCents
        ? null
        : range,
    );
    onClose();
  }

  return (
    <Sheet title="Price" onClose={onClose}>
      <FieldRow>
        <TextField
          control={form.control}
          name="minCents"
          label="Minimum"
          placeholder="Any"
          {...DOLLAR_INPUT_PROPS}
        />
        <TextField
          control={form.control}
          name="maxCents"
          label="Maximum"
          placeholder="Any"
          {...DOLLAR_INPUT_PROPS}
        />
      </FieldRow>
      <ButtonRow
        buttons={[
          { label: 'Any price', variant: 'secondary', onPress: () => applyRange(FULL_RANGE) },
          { label: 'Apply', onPress: form.handleSubmit(applyRange) },
        ]}
      />
    </Sheet>
  );
}
