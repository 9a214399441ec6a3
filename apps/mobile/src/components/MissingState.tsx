import { useNavigation } from '@react-navigation/native';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Replaces a screen's content when its subject no longer exists. */
export function MissingState({
  message,
  onRetry,
}: {
  message: string;
  onRetry?: () => unknown;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState icon={PackageOpen} tone="neutral" title="No longer here" message={message}>
      <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
      {onRetry && <Button label="Check again" variant="plain" onPress={onRetry} />}
    </EmptyState>
  );
}
