import { calculateUpgradeCents, listAffordableRates } from '@shelfwyrm/logic';
import type { Order, ShippingService } from '@shelfwyrm/types';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useFormatters } from '@/platform/useFormatters';

export const SERVICE_LABELS: Record<ShippingService, string> = {
  ground_advantage: 'Ground Advantage',
  priority_mail: 'Priority Mail',
  priority_mail_express: 'Priority Mail Express',
};

interface RatePickerProps {
  order: Order;
  value: ShippingService | null;
  onChange: (rateId: ShippingService) => void;
}

export function RatePicker({ order, value, onChange }: RatePickerProps): ReactNode {
  const { formatDollars } = useFormatters();
  return (
    <Section title="USPS rates">
      <RowGroup>
        {listAffordableRates(order).map((rate) => {
          const upgradeCents = calculateUpgradeCents(order, rate);
          return (
            <ListRow
              key={rate.id}
              title={SERVICE_LABELS[rate.id]}
              subtitle={
                upgradeCents > 0
                  ? `${formatDollars(upgradeCents)} from your payout`
                  : 'Already paid for'
              }
              trailing={<Text variant="figure">{formatDollars(rate.priceCents)}</Text>}
              selection={{ role: 'radio', isSelected: rate.id === value }}
              onPress={() => onChange(rate.id)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
