import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { HighlightedText } from '../text/HighlightedText';
import { Icon } from '../text/Icon';
import { spacing, type ColorName } from '../theme';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. Pass null for none. */
  trailing?: ReactNode;
  titleColor?: ColorName;
  /** The search text to emphasize in `title`. */
  query?: string;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, value, icon, titleColor, query = '', onPress } = props;
  const { leading = icon && <Icon icon={icon} />, trailing = onPress && <RowChevron /> } = props;

  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText color={titleColor} numberOfLines={3}>
          <HighlightedText text={title} query={query} />
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="detail" color="textSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable label={[title, subtitle, value].filter(Boolean).join(', ')} onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  );
}

export function RowChevron(): ReactNode {
  return <Icon icon={ChevronRight} color="textSecondary" size={18} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1, paddingVertical: 6 },
  value: { maxWidth: '42%' },
});

export const rowStyle = styles.row;
