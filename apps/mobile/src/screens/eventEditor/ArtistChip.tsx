import Crown from 'lucide-react-native/icons/crown';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/art/Cover';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { layoutStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../components/theme';

interface ArtistChipProps {
  name: string;
  isHeadliner: boolean;
  hasHeadlinerMark: boolean;
  onPromote: () => void;
  onRemove: () => void;
}

export function ArtistChip({
  name,
  isHeadliner,
  hasHeadlinerMark,
  onPromote,
  onRemove,
}: ArtistChipProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.chip}>
      <View
        style={[layoutStyles.passiveOverlay, styles.background, { backgroundColor: colors.surfaceRaised }]}
      />
      <Touchable
        label={isHeadliner ? `${name}, headliner` : `Make ${name} the headliner`}
        onPress={onPromote}
        style={[layoutStyles.row, styles.name]}
      >
        <Thumbnail name={name} size={26} isRound />
        <AppText variant="detailStrong" numberOfLines={1} style={layoutStyles.shrink}>
          {name}
        </AppText>
        {hasHeadlinerMark && <Icon icon={Crown} color="ratingIcon" size={14} />}
      </Touchable>
      <Touchable
        label={`Remove ${name}`}
        onPress={onRemove}
        hitSlop={{ right: spacing.sm }}
        style={[layoutStyles.centered, styles.removeButton]}
      >
        <Icon icon={X} color="text" size={15} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, flexDirection: 'row' },
  background: { top: spacing.xs, bottom: spacing.xs, borderRadius: radii.pill },
  name: { flexShrink: 1, gap: 6, paddingLeft: 5 },
  removeButton: { width: MIN_TOUCH_SIZE - spacing.sm },
});
