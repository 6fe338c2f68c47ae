import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getCoverDesign } from '../../domain/coverArt';
import { radii } from '../theme';
import { CoverArt } from './CoverArt';

interface CoverProps {
  name: string;
  photoUri?: string;
}

/** The art of `name` under an optional photo, so that a photo that fails to load leaves no gap. */
export function Cover({ name, photoUri, style }: CoverProps & { style: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View aria-hidden style={[styles.clip, style]}>
      <CoverArt design={getCoverDesign(name)} />
      {photoUri !== undefined && (
        <Image
          source={{ uri: photoUri }}
          recyclingKey={photoUri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

interface ThumbnailProps extends CoverProps {
  size: number;
  /** Artists are round; events and venues are square. */
  isRound?: boolean;
}

export const Thumbnail = memo(function Thumbnail({
  size,
  isRound,
  ...coverProps
}: ThumbnailProps): ReactNode {
  const borderRadius = isRound ? size / 2 : Math.min(radii.image, size / 4);
  return <Cover {...coverProps} style={{ width: size, height: size, borderRadius }} />;
});

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
