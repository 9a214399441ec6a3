import type { ReactNode } from 'react';
import { useSignOut } from '@/auth/useSignIn';
import { Button } from '@/components/Button';
import { QueryPlaceholder } from '@/components/QueryView';
import { TabScreen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import type { QueryState } from '@/lib/queryState';

export function ProfileLoadingScreen({ query }: { query: QueryState<unknown> }): ReactNode {
  const signOut = useSignOut();
  return (
    <TabScreen title="Shelfwyrm" summary="Opening your account">
      <ScrollBody
        footer={query.error && <Button label="Sign out" variant="secondary" onPress={signOut} />}
      >
        <QueryPlaceholder query={query} />
      </ScrollBody>
    </TabScreen>
  );
}
