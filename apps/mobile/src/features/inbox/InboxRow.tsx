import { getCounterpartyId } from '@shelfwyrm/logic';
import type { Exchange } from '@shelfwyrm/types';
import type { ReactNode } from 'react';
import { useUser } from '@/auth/SessionContext';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Stack';
import { ExchangeThumbnail } from '@/features/marketplace/BundleArtwork';
import { useDisplayName } from '@/features/profile/MemberRow';
import { joinFacts } from '@/lib/joinFacts';
import { Deadline } from './Deadline';
import { getStatusTone, type InboxStatus } from './inboxStatus';

interface InboxRowProps {
  exchange: Exchange;
  summary: string;
  status: InboxStatus;
  onPress: () => void;
}

export function InboxRow({ exchange, summary, status, onPress }: InboxRowProps): ReactNode {
  const counterpartyName = useDisplayName(getCounterpartyId(exchange, useUser().id));
  return (
    <ListRow
      title={exchange.title}
      subtitle={joinFacts(summary, counterpartyName)}
      leading={<ExchangeThumbnail exchange={exchange} />}
      onPress={onPress}
    >
      <Row wrap>
        <Badge label={status.label} tone={getStatusTone(status)} />
        <Deadline deadlineAt={exchange.deadlineAt} />
      </Row>
    </ListRow>
  );
}
