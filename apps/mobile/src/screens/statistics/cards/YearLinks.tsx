import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { RowCard } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import type { RoleFilter } from '../../../domain/events/eventFilter';
import type { YearSummary } from '../../../domain/statistics/timeline';
import { useOpenEventSelection } from '../../../hooks/statistics/statistics';
import { useFormatter } from '../../../hooks/useDependencies';

interface YearLinksProps {
  summary: YearSummary;
  role: RoleFilter;
  hasNewArtistRow: boolean;
}

export function YearLinks({
  summary: { year, newArtistCount, newArtistEvents },
  role,
  hasNewArtistRow,
}: YearLinksProps): ReactNode {
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const openEventSelection = useOpenEventSelection();
  return (
    <RowCard>
      <ListRow
        icon={Sparkles}
        title={`Your ${year} in review`}
        subtitle="A poster to share"
        onPress={() => navigation.navigate('YearInReview', { year, role })}
      />
      {hasNewArtistRow && newArtistCount > 0 && (
        <ListRow
          icon={UserPlus}
          title={formatCount(newArtistCount, 'new artist')}
          subtitle={`First logged in ${year}`}
          onPress={() => openEventSelection(`New artists in ${year}`, newArtistEvents)}
        />
      )}
    </RowCard>
  );
}
