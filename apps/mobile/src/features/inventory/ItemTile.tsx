import { SPACING } from '@shelfwyrm/tokens';
import type { Item } from '@shelfwyrm/types';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { SelectionMark } from '@/components/SelectionMark';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { joinFacts } from '@/lib/joinFacts';
import { describeProduct } from './describeProduct';
import { ItemArtwork } from './ItemArtwork';

interface ItemCellProps {
  item: Item;
  /** `undefined` outside selection mode. */
  isSelected?: boolean;
  onPress: (itemId: string) => void;
  onLongPress?: (itemId: string) => void;
}

function ItemBadges({ item }: { item: Item }): ReactNode {
  return (
    <Row wrap gap="xs">
      {item.listedIn !== null && <Badge label="Listed" tone="accent" />}
      {item.tradeOfferId !== null && <Badge label="In a trade" tone="accent" />}
      {item.quantity !== 1 && (
        <Badge label={item.quantity === 0 ? 'None left' : `×${item.quantity}`} />
      )}
    </Row>
  );
}

export const ItemTile = memo(function ItemTile({
  item,
  isSelected,
  onPress,
  onLongPress,
  width,
}: ItemCellProps & { width: number }): ReactNode {
  const description = describeProduct(item);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={joinFacts(
        item.name,
        description,
        item.quantity !== 1 && `Quantity ${item.quantity}`,
        item.listedIn && 'Listed',
      )}
      onPress={() => onPress(item.id)}
      onLongPress={onLongPress && (() => onLongPress(item.id))}
      style={{ width }}
    >
      <ItemArtwork item={item} variant="tile">
        <View style={styles.badges}>
          <ItemBadges item={item} />
        </View>
        {isSelected !== undefined && (
          <View style={styles.selectionMark}>
            <SelectionMark isSelected={isSelected} />
          </View>
        )}
      </ItemArtwork>
      <Text variant="smallStrong" numberOfLines={2} style={styles.name}>
        {item.name}
      </Text>
      <Text variant="small" color="muted" numberOfLines={1}>
        {description}
      </Text>
    </Touchable>
  );
});

export const ItemRow = memo(function ItemRow({
  item,
  isSelected,
  onPress,
  onLongPress,
}: ItemCellProps): ReactNode {
  return (
    <ListRow
      isFlush
      title={item.name}
      subtitle={describeProduct(item)}
      leading={<ItemArtwork item={item} variant="thumbnail" />}
      trailing={null}
      selection={isSelected === undefined ? undefined : { role: 'checkbox', isSelected }}
      onPress={() => onPress(item.id)}
      onLongPress={onLongPress && (() => onLongPress(item.id))}
    >
      <ItemBadges item={item} />
    </ListRow>
  );
});

const styles = StyleSheet.create({
  badges: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, bottom: SPACING.sm },
  selectionMark: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  name: { marginTop: SPACING.sm },
});
