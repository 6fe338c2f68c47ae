import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/controls/TextButton';
import { ContentSection } from '../../components/layout/Section';
import { PHOTO_COLUMN_COUNT, PHOTO_TILE_PADDING, PhotoTile } from '../../components/photos/PhotoTile';
import { Banner } from '../../components/states/Banner';
import type { EventSummary } from '../../domain/records';
import { useEventPhotos } from '../../hooks/photos/photos';
import { PhotoMatchingBanner } from './PhotoMatchingBanner';

const PREVIEW_PHOTO_COUNT = 2 * PHOTO_COLUMN_COUNT;

export function EventPhotos({ event }: { event: EventSummary }): ReactNode {
  const navigation = useNavigation();
  const eventId = event.id;
  const { data: photos = [], isSuccess, isError, refetch } = useEventPhotos(eventId);

  const gridButton =
    photos.length > PREVIEW_PHOTO_COUNT ? (
      <TextButton
        label={`See all ${photos.length}`}
        onPress={() => navigation.navigate('PhotoGrid', { eventId })}
      />
    ) : (
      <TextButton
        label="Select"
        onPress={() => navigation.navigate('PhotoGrid', { eventId, selectedIds: [] })}
      />
    );

  return (
    <ContentSection title="Photos" accessory={photos.length > 0 && gridButton}>
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.slice(0, PREVIEW_PHOTO_COUNT).map((photo, index) => (
            <View key={photo.id} style={styles.cell}>
              <PhotoTile
                photo={photo}
                index={index}
                onPress={() => navigation.navigate('PhotoViewer', { eventId, initialIndex: index })}
                onLongPress={() => navigation.navigate('PhotoGrid', { eventId, selectedIds: [photo.id] })}
              />
            </View>
          ))}
        </View>
      )}
      {isSuccess && <PhotoMatchingBanner event={event} hasPhotos={photos.length > 0} />}
      {isError && (
        <Banner
          icon={TriangleAlert}
          iconColor="warning"
          title="Couldn’t load the photos"
          message="Nothing has been lost."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
    </ContentSection>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -PHOTO_TILE_PADDING },
  // Rounded down, so that three cells never exceed the row and wrap.
  cell: { width: '33.33%' },
});
