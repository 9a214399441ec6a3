import { useNavigation } from '@react-navigation/native';
import { SPACING } from '@shelfwyrm/tokens';
import type { Listing } from '@shelfwyrm/types';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { BundleArtwork } from '@/features/marketplace/BundleArtwork';
import { describeListing, usePriceLabel } from './listingLabels';

export const ListingCard = memo(function ListingCard({ listing }: { listing: Listing }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
      style={styles.card}
    >
      <BundleArtwork bundle={listing} variant="tile" />
      <Text variant="figure" color="accent" style={styles.price}>
        {usePriceLabel(listing)}
      </Text>
      <Text variant="bodyStrong" numberOfLines={2}>
        {listing.title}
      </Text>
      <Text variant="small" color="muted" numberOfLines={1}>
        {describeListing(listing)}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md / 2, paddingBottom: SPACING.gutter },
  price: { marginTop: SPACING.sm },
});
