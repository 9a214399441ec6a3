import { useEffect, type ReactNode } from 'react';
import { useUserDocument } from '@/api/account';
import { InventoryProvider } from '@/auth/InventoryProvider';
import { UserContext } from '@/auth/SessionContext';
import { useIdentity, type Identity } from '@/auth/useIdentity';
import { useSignOutOnDeletion } from '@/auth/useSignOutOnDeletion';
import { MarketplaceProvider } from '@/features/marketplace/MarketplaceProvider';
import { ScanQuotaProvider } from '@/features/scan/ScanQuotaProvider';
import { usePlatform } from '@/platform/PlatformContext';
import { CreateProfileScreen } from '@/screens/onboarding/CreateProfileScreen';
import { ProfileLoadingScreen } from '@/screens/onboarding/ProfileLoadingScreen';
import { SignInScreen } from '@/screens/onboarding/SignInScreen';
import { StackNavigator } from './StackNavigator';

function AccountNavigator({ identity }: { identity: Identity }): ReactNode {
  const userQuery = useUserDocument(identity.userId);
  const user = userQuery.data;
  useSignOutOnDeletion(user);
  if (user === undefined) return <ProfileLoadingScreen query={userQuery} />;
  if (user === null) return <CreateProfileScreen googleName={identity.googleName} />;
  return (
    <UserContext value={user}>
      <InventoryProvider userId={user.id}>
        <ScanQuotaProvider>
          <MarketplaceProvider>
            <StackNavigator />
          </MarketplaceProvider>
        </ScanQuotaProvider>
      </InventoryProvider>
    </UserContext>
  );
}

export function RootNavigator(): ReactNode {
  const { hideSplashScreen } = usePlatform();
  const identity = useIdentity();
  const isReady = identity !== undefined;
  useEffect(() => {
    if (isReady) void hideSplashScreen();
  }, [isReady, hideSplashScreen]);

  if (!isReady) return null;
  return identity ? (
    <AccountNavigator key={identity.userId} identity={identity} />
  ) : (
    <SignInScreen />
  );
}
