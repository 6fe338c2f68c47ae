import { useNavigation } from '@react-navigation/native';
import GitCompare from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactNode } from 'react';
import { useFormatter } from '../../hooks/useDependencies';
import { Banner } from '../states/Banner';

export function DeletedConflictsBanner({ eventCount }: { eventCount: number }): ReactNode {
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  return (
    <Banner
      icon={GitCompare}
      iconColor="warning"
      title={`${formatCount(eventCount, 'concert')} edited and deleted`}
      message="A note or setlist was changed on one device, and its concert deleted on another."
      action={{ label: 'Choose what to keep', onPress: () => navigation.navigate('RecentlyDeleted') }}
    />
  );
}
