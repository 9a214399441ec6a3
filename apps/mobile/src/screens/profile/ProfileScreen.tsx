import type { ReactNode } from 'react';
import { useUser } from '@/auth/SessionContext';
import { TabScreen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { AccountCard } from '@/features/profile/AccountCard';
import { SettingsSections } from '@/features/profile/SettingsSections';
import { useFormatters } from '@/platform/useFormatters';

export function ProfileScreen(): ReactNode {
  const user = useUser();
  const { formatInstant } = useFormatters();
  return (
    <TabScreen title="Profile" summary={`Member since ${formatInstant(user.createdAt, 'month')}`}>
      <ScrollBody>
        <AccountCard />
        <SettingsSections />
      </ScrollBody>
    </TabScreen>
  );
}
