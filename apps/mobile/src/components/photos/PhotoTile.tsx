import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventPhoto } from '../../domain/photos/photos';
import { Touchable } from '../controls/Touchable';
import { Badge } from '../text/Badge';
import { Icon } from '../text/Icon';
import { fixedColors, radii, useTheme } from '../theme';
import { PhotoImage } from './PhotoImage';

export const PHOTO_COLUMN_COUNT = 3;
export const PHOTO_TILE_PADDING = 2;
export const PHOTO_SOURCE_LABELS = { auto: 'Auto', manual: 'Manual' };

interface PhotoTileProps {
  photo: EventPhoto;
  index: number;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

/** A square that fills its parent's width. */
export function PhotoTile({ photo, index, isSelected, onPress, onLongPress }: PhotoTileProps): ReactNode {
  const { colors } = useTheme();
  const sourceLabel = PHOTO_SOURCE_LABELS[photo.source];

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      label={`Photo ${index + 1}, ${sourceLabel}${photo.uri === null ? ', not on this phone yet' : ''}`}
      aria-checked={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.cell}
    >
      <View style={[styles.tile, { backgroundColor: colors.surfaceRaised }]}>
        <PhotoImage uri={photo.uri} contentFit="cover" />
        <View style={styles.badge}>
          <Badge label={sourceLabel} color="onMedia" />
        </View>
        {isSelected !== undefined && (
          <View
            style={[
              styles.checkmark,
              { backgroundColor: isSelected ? colors.accent : fixedColors.mediaOverlay },
            ]}
          >
            <Icon icon={isSelected ? CircleCheck : Circle} color="onMedia" size={24} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { width: '100%', aspectRatio: 1, padding: PHOTO_TILE_PADDING },
  tile: { flex: 1, borderRadius: radii.image, overflow: 'hidden' },
  badge: { position: 'absolute', bottom: 6, left: 6 },
  checkmark: { position: 'absolute', top: 6, right: 6, borderRadius: radii.pill },
});
