import type { ShippingAddress } from '@shelfwyrm/types';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useCallableQuery } from '@/api/useCallableQuery';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';

export function AddressSection({
  address,
  onPress,
}: {
  address: ShippingAddress;
  onPress?: () => void;
}): ReactNode {
  const { fullName, street, unit, city, state, zip } = address;
  return (
    <Section title="Ships to">
      <RowGroup>
        <ListRow icon={MapPin} title={fullName} onPress={onPress}>
          <Text variant="small" color="muted">
            {[street, unit, `${city}, ${state} ${zip}`].filter(Boolean).join('\n')}
          </Text>
        </ListRow>
      </RowGroup>
    </Section>
  );
}

/** The address that was fixed when the order was created. Only its buyer may read it. */
export function DeliveryAddress({ orderId }: { orderId: string }): ReactNode {
  const address = useCallableQuery('getDeliveryAddress', { orderId }, { staleTime: Infinity }).data;
  return address && <AddressSection address={address} />;
}
