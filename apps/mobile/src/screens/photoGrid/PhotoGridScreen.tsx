import { LegendList } from '@legendapp/list/react-native';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { HeaderButton } from '../../components/headers/SheetHeader';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { useBottomPadding } from '../../components/layout/useBottomPadding';
import { PHOTO_COLUMN_COUNT, PhotoTile } from '../../components/photos/PhotoTile';
import { MessageState } from '../../components/states/MessageState';
import { QueryContent } from '../../components/states/QueryContent';
import { layoutStyles } from '../../components/theme';
import type { EventPhoto } from '../../domain/photos/photos';
import type { PhotoId } from '../../domain/records';
import { useEventPhotos, useRemovePhotos } from '../../hooks/photos/photos';
import { useFormatter } from '../../hooks/useDependencies';
import type { ScreenProps } from '../../navigation/routes/routeParameters';

export function PhotoGridScreen({ navigation, route }: ScreenProps<'PhotoGrid'>): ReactNode {
  const { eventId } = route.params;
  const { formatCount } = useFormatter();
  const paddingBottom = useBottomPadding();
  const photosQuery = useEventPhotos(eventId);
  // Undefined outside selection mode.
  const [selectedIds, setSelectedIds] = useState(route.params.selectedIds);
  const removePhotos = useRemovePhotos(eventId, () => setSelectedIds(undefined));
  const photos = photosQuery.data ?? [];
  const selectedPhotos = photos.filter((photo) => selectedIds?.includes(photo.id));
  const isSelecting = selectedIds !== undefined;
  const hasPhotos = photos.length > 0;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        hasPhotos && (
          <HeaderButton
            label={isSelecting ? 'Done' : 'Select'}
            onPress={() => setSelectedIds(isSelecting ? undefined : [])}
          />
        ),
    });
  }, [navigation, isSelecting, hasPhotos]);

  function toggleSelection(photoId: PhotoId): void {
    setSelectedIds((ids = []) =>
      ids.includes(photoId) ? ids.filter((id) => id !== photoId) : [...ids, photoId],
    );
  }

  function renderTile({ item: photo, index }: { item: EventPhoto; index: number }): ReactNode {
    return (
      <PhotoTile
        photo={photo}
        index={index}
        isSelected={selectedIds?.includes(photo.id)}
        onPress={() =>
          isSelecting
            ? toggleSelection(photo.id)
            : navigation.navigate('PhotoViewer', { eventId, initialIndex: index })
        }
        onLongPress={() => toggleSelection(photo.id)}
      />
    );
  }

  if (photosQuery.isSuccess && !hasPhotos) {
    return (
      <MessageState icon={Images} title="No photos left" message="You can add more from the concert.">
        <Button label="Back to the concert" onPress={() => navigation.goBack()} />
      </MessageState>
    );
  }
  return (
    <>
      <QueryContent query={photosQuery} subject="the photos">
        {() => (
          <LegendList
            data={photos}
            extraData={selectedIds}
            numColumns={PHOTO_COLUMN_COUNT}
            keyExtractor={(photo) => photo.id}
            renderItem={renderTile}
            estimatedItemSize={96}
            recycleItems
            style={layoutStyles.fill}
            contentContainerStyle={{ paddingBottom }}
          />
        )}
      </QueryContent>
      {selectedPhotos.length > 0 && (
        <ScreenFooter>
          <Button
            label={`Remove ${formatCount(selectedPhotos.length, 'photo')}`}
            icon={Trash}
            onPress={() => void removePhotos(selectedPhotos)}
          />
        </ScreenFooter>
      )}
    </>
  );
}
