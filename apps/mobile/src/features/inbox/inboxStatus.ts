import type { StatusTone } from '@shelfwyrm/tokens';

/** What an offer or an order means for one of its parties. */
export interface InboxStatus {
  label: string;
  tone?: StatusTone;
  needsAction?: boolean;
}

export function getStatusTone({ tone = 'neutral', needsAction }: InboxStatus): StatusTone {
  return needsAction ? 'accent' : tone;
}
