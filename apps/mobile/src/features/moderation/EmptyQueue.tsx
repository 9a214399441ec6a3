import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';

export function EmptyQueue({ message }: { message: string }): ReactNode {
  return <EmptyState icon={ShieldCheck} tone="success" title="Nothing here" message={message} />;
}
