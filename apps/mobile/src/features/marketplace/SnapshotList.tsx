import type { ItemSnapshot } from '@shelfwyrm/types';
import { useState, type ReactNode } from 'react';
import { RowGroup } from '@/components/Card';
import { FactList } from '@/components/FactList';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/sheets/Sheet';
import { describeProduct } from '@/features/inventory/describeProduct';
import { ItemArtwork } from '@/features/inventory/ItemArtwork';
import { CONDITION_LABELS } from '@/features/inventory/itemLabels';
import { createProductFacts } from '@/features/inventory/productFacts';
import { joinFacts } from '@/lib/joinFacts';

export function SnapshotFacts({ item }: { item: ItemSnapshot }): ReactNode {
  return (
    <FactList
      title="Details"
      facts={[
        { label: 'Item', value: item.name },
        { label: 'Condition', value: CONDITION_LABELS[item.condition] },
        { label: 'Quantity', value: String(item.quantity), isFigure: true },
        ...createProductFacts(item),
      ]}
    />
  );
}

interface SnapshotListProps {
  title: string;
  items: readonly ItemSnapshot[];
  renderBadge?: (item: ItemSnapshot) => ReactNode;
}

/** The items of a listing, trade or order. A row opens the item's photos and details. */
export function SnapshotList({ title, items, renderBadge }: SnapshotListProps): ReactNode {
  const [openItem, setOpenItem] = useState<ItemSnapshot | null>(null);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.itemId}
            title={item.quantity > 1 ? `${item.quantity} × ${item.name}` : item.name}
            subtitle={joinFacts(CONDITION_LABELS[item.condition], describeProduct(item))}
            leading={<ItemArtwork item={item} variant="thumbnail" />}
            trailing={renderBadge?.(item)}
            onPress={() => setOpenItem(item)}
          />
        ))}
      </RowGroup>
      {openItem && (
        <Sheet title={openItem.name} onClose={() => setOpenItem(null)}>
          <ItemArtwork item={openItem} variant="hero" />
          <SnapshotFacts item={openItem} />
        </Sheet>
      )}
    </Section>
  );
}
