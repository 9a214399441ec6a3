import type { ReactNode } from 'react';
import { useUser } from '@/auth/SessionContext';
import { TabScreen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { AccountCard } from '@/features/profile/AccountCard';
import { SettingsSections } from '@/features/profile/SettingsSections';
import { useFormatters } from '@/platform/useFormatters';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { ScanQuotaCard } from '@/features/billing/ScanQuotaCard';
import { MarketplaceSection } from '@/features/profile/MarketplaceSection';

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const { formatInstant } = useFormatters();
  return (
    <TabScreen title="Profile" summary={`Member since ${formatInstant(user.createdAt, 'month')}`}>
      <ScrollBody>
        <AccountCard />
        <Section title="Smart Scan">
          <ScanQuotaCard>
            <Button
              label="Premium and scan packs"
              variant="secondary"
              onPress={() => navigation.navigate('Paywall')}
            />
          </ScanQuotaCard>
        </Section>
        <MarketplaceSection />
        <SettingsSections />
      </ScrollBody>
    </TabScreen>
  );
}
