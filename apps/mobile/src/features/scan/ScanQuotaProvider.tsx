import { calculateScanQuota, getUsageMonth, type ScanQuota } from '@shelfwyrm/logic';
import type { ReactNode } from 'react';
import { useScanUsage } from '@/api/account';
import { useUser } from '@/auth/SessionContext';
import { useAutomaticRestore } from '@/features/billing/usePurchases';
import { createRequiredContext } from '@/lib/createRequiredContext';
import { useNow } from '@/lib/useNow';

const [ScanQuotaContext, useScanQuota] = createRequiredContext<ScanQuota>('ScanQuotaContext');
export { useScanQuota };

/** Listens to this month's usage for the whole session, so the count is ready when a sheet opens. */
export function ScanQuotaProvider({ children }: { children: ReactNode }): ReactNode {
  const user = useUser();
  const now = useNow();
  const usage = useScanUsage(user.id, getUsageMonth(now)).data;
  const quota = calculateScanQuota(user, usage?.used ?? 0, now);
  useAutomaticRestore(quota.chargeSource === 'premium');
  return <ScanQuotaContext value={quota}>{children}</ScanQuotaContext>;
}

export function formatRemainingScans({ chargeSource, remainingScanCount }: ScanQuota): string {
  return chargeSource === 'premium' ? 'unlimited' : `${remainingScanCount} left`;
}
