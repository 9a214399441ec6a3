import type { BadgeProps } from '@/components/Badge';

/** What an offer or an order means for one of its parties. */
export interface InboxStatus extends BadgeProps {
  needsAction?: boolean;
}
