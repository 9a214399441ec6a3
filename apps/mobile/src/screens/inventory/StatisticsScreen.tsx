import { calculateStatistics } from '@shelfwyrm/logic';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useMemo, type ReactNode } from 'react';
import { useInventoryState } from '@/auth/SessionContext';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { StatisticsCards } from '@/features/statistics/StatisticsCards';

export function StatisticsScreen(): ReactNode {
  const items = useInventoryState((state) => state.items);
  const statistics = useMemo(() => calculateStatistics([...items.values()]), [items]);
  return (
    <Screen title="Statistics">
      <ScrollBody>
        {statistics.itemCount === 0 ? (
          <EmptyState
            icon={ChartPie}
            tone="info"
            title="Nothing to count yet"
            message="Add or import some items to see totals, spending and painting progress."
          />
        ) : (
          <StatisticsCards {...statistics} />
        )}
      </ScrollBody>
    </Screen>
  );
}
