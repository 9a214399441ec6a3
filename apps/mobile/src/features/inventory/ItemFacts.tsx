import type { Item } from '@shelfwyrm/types';
import type { ReactNode } from 'react';
import { FactList } from '@/components/FactList';
import { TextSection } from '@/components/TextSection';
import { useFormatters, type Formatters } from '@/platform/useFormatters';
import { createProductFacts } from './productFacts';
import { useArmy } from './useItems';

function formatPricePaid(
  { pricePaidCents, currencyCode, quantity }: Item,
  { formatMoney }: Formatters,
): string | null {
  if (pricePaidCents === 0) return 'Gift';
  if (pricePaidCents === null || currencyCode === null) return null;
  return formatMoney(pricePaidCents, currencyCode) + (quantity > 1 ? ' each' : '');
}

export function ItemFacts({ item }: { item: Item }): ReactNode {
  const formatters = useFormatters();
  const army = useArmy(item.armyId);
  return (
    <>
      <FactList title="Details" facts={createProductFacts(item)} />
      <FactList
        title="Your copy"
        facts={[
          { label: 'Army', value: army?.name },
          { label: 'Opened', value: item.openedOn && formatters.formatCalendarDate(item.openedOn) },
          { label: 'Price paid', value: formatPricePaid(item, formatters), isFigure: true },
          { label: 'Stored in', value: item.storageLocation },
        ]}
      />
      <TextSection title="Notes" text={item.notes} />
    </>
  );
}
