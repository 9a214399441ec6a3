import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useUser } from '@/auth/SessionContext';
import { Banner } from '@/components/Banner';
import { getMessageForCode } from '@/lib/errorMessages';

export function SuspensionBanner(): ReactNode {
  return (
    useUser().suspended && (
      <Banner tone="warning" icon={Ban} message={getMessageForCode('account_suspended')} />
    )
  );
}
