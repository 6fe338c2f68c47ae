import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import { useState, type ReactNode } from 'react';
import { Thumbnail } from '../../components/art/Cover';
import { RowCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { ContentSection } from '../../components/layout/Section';
import type { EventSummary } from '../../domain/records';

const COLLAPSED_ARTIST_COUNT = 5;

export function LineUp({ event: { artists, artistIds, tourName } }: { event: EventSummary }): ReactNode {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleArtists = isExpanded ? artists : artists.slice(0, COLLAPSED_ARTIST_COUNT);

  return (
    <ContentSection title="Line-up">
      <RowCard>
        {visibleArtists.map((artist, index) => (
          <ListRow
            key={artist.id}
            title={artist.name}
            value={index === 0 && artists.length > 1 ? 'Headliner' : undefined}
            leading={<Thumbnail name={artist.name} size={34} isRound />}
            onPress={() => navigation.navigate('ArtistDetail', { artistId: artist.id })}
          />
        ))}
        {visibleArtists.length < artists.length && (
          <ListRow
            title={`Show all ${artists.length} artists`}
            titleColor="accent"
            trailing={null}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowCard>
      {tourName !== null && (
        <RowCard>
          <ListRow
            icon={Bus}
            title={tourName}
            value="All dates"
            onPress={() => navigation.navigate('TourDetail', { tourName, artistIds })}
          />
        </RowCard>
      )}
    </ContentSection>
  );
}
