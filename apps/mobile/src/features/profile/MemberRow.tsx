import { useNavigation } from '@react-navigation/native';
import { SIZES } from '@shelfwyrm/tokens';
import type { PublicProfile } from '@shelfwyrm/types';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { usePublicProfile } from '@/api/profiles';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatCount } from '@/lib/formatCount';
import { joinFacts } from '@/lib/joinFacts';

function getDisplayName(profile: PublicProfile | null | undefined): string {
  return profile === null ? 'Former member' : (profile?.displayName ?? 'Collector');
}

export function useDisplayName(userId: string): string {
  return getDisplayName(usePublicProfile(userId).data);
}

export function describeActivity({ saleCount, tradeCount }: PublicProfile): string {
  return joinFacts(formatCount(saleCount, 'sale'), formatCount(tradeCount, 'trade'));
}

export function RatingSummary({
  ratingAvg,
  ratingCount,
}: Pick<PublicProfile, 'ratingAvg' | 'ratingCount'>): ReactNode {
  return (
    <Row gap="xs">
      <Icon icon={Star} color="accent" size={SIZES.iconSmall} isFilled={ratingCount > 0} />
      <Text variant="smallStrong">
        {ratingCount > 0
          ? `${ratingAvg.toFixed(1)} (${formatCount(ratingCount, 'rating')})`
          : 'No ratings yet'}
      </Text>
    </Row>
  );
}

/** A user's name, counts and rating. It opens their public profile. */
export function MemberRow({ userId }: { userId: string }): ReactNode {
  const navigation = useNavigation();
  const profile = usePublicProfile(userId).data;
  const name = getDisplayName(profile);
  return (
    <ListRow
      title={name}
      leading={<Avatar name={name} />}
      {...(profile && {
        subtitle: describeActivity(profile),
        onPress: () => navigation.navigate('PublicProfile', { userId }),
      })}
    >
      {profile && <RatingSummary {...profile} />}
    </ListRow>
  );
}
