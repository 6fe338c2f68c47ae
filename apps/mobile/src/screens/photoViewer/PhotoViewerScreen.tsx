import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { IconButton } from '../../components/controls/IconButton';
import { MediaCaption, MediaScreen } from '../../components/layout/MediaScreen';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { PHOTO_SOURCE_LABELS } from '../../components/photos/PhotoTile';
import { useEventPhotos, useRemovePhotos } from '../../hooks/photos/photos';
import type { ScreenProps } from '../../navigation/routes/routeParameters';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactNode {
  const { eventId, initialIndex } = route.params;
  const { width, height } = useSafeAreaFrame();
  const photos = useEventPhotos(eventId).data ?? [];
  const galleryRef = useRef<GalleryRefType>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const removePhotos = useRemovePhotos(eventId, () => photos.length === 1 && navigation.goBack());

  const index = Math.min(pageIndex, photos.length - 1);
  const photo = photos[index];
  if (!photo)
    return <MediaScreen bottomBar={<MediaCaption text="This concert has no photos." />}>{null}</MediaScreen>;

  function turnPage(step: number): void {
    const nextIndex = (index + step + photos.length) % photos.length;
    galleryRef.current?.setIndex(nextIndex);
    setPageIndex(nextIndex);
  }

  return (
    <MediaScreen
      topBar={
        <>
          <MediaCaption text={`${index + 1} of ${photos.length} · ${PHOTO_SOURCE_LABELS[photo.source]}`} />
          <IconButton
            label="Remove photo"
            icon={Trash}
            variant="media"
            onPress={() => void removePhotos([photo])}
          />
        </>
      }
      bottomBar={
        photos.length > 1 && (
          <View style={styles.pageButtons}>
            <IconButton
              label="Previous photo"
              icon={ChevronLeft}
              variant="media"
              onPress={() => turnPage(-1)}
            />
            <IconButton label="Next photo" icon={ChevronRight} variant="media" onPress={() => turnPage(1)} />
          </View>
        )
      }
    >
      <Gallery
        // The gallery keeps its index when its data shrinks, so it is mounted again after a removal.
        key={photos.length}
        ref={galleryRef}
        data={photos}
        initialIndex={index}
        windowSize={3}
        keyExtractor={(item) => item.id}
        onIndexChange={setPageIndex}
        renderItem={(item) => (
          <View style={{ width, height }}>
            <PhotoImage uri={item.uri} contentFit="contain" />
          </View>
        )}
      />
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  pageButtons: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
});
