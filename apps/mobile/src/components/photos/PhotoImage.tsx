import { Image } from 'expo-image';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { layoutStyles, spacing } from '../theme';

interface PhotoImageProps {
  uri: string | null;
  /** `contain` is for the viewer, which is always dark and can zoom. */
  contentFit: 'cover' | 'contain';
}

/** Fills its parent. A file that sync or the system's cloud library has not delivered shows a placeholder. */
export function PhotoImage({ uri, contentFit }: PhotoImageProps): ReactNode {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isInViewer = contentFit === 'contain';

  if (uri === null || uri === failedUri) {
    return (
      <View style={[layoutStyles.passiveOverlay, layoutStyles.centered, styles.placeholder]}>
        <Icon icon={CloudDownload} color={isInViewer ? 'onMediaSecondary' : 'textSecondary'} size={28} />
        {isInViewer && (
          <AppText color="onMediaSecondary" align="center">
            This photo isn’t on this phone yet.
          </AppText>
        )}
      </View>
    );
  }
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      contentFit={contentFit}
      // Zooming needs the full resolution, but Android cannot draw a library original of 50 megapixels.
      allowDownscaling={!isInViewer || uri.startsWith('content://')}
      accessibilityLabel=""
      onError={() => setFailedUri(uri)}
      style={layoutStyles.passiveOverlay}
    />
  );
}

const styles = StyleSheet.create({ placeholder: { gap: spacing.sm, padding: spacing.lg } });
