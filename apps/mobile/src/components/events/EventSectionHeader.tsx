import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isVenue, type EventSection } from '../../domain/events/grouping';
import type { Artist, Venue } from '../../domain/records';
import { useFormatter } from '../../hooks/useDependencies';
import { Touchable } from '../controls/Touchable';
import { RowChevron } from '../layout/ListRow';
import { AppText } from '../text/AppText';
import { layoutStyles, MIN_TOUCH_SIZE, spacing, useTheme } from '../theme';

interface EventSectionHeaderProps {
  section: EventSection;
  onSelectRecord?: (record: Artist | Venue) => void;
}

export function EventSectionHeader({ section, onSelectRecord }: EventSectionHeaderProps): ReactNode {
  const { colors } = useTheme();
  const { formatCount } = useFormatter();
  const { title, record, events } = section;
  const city = record && isVenue(record) ? record.city : null;
  const countText = formatCount(events.length, 'concert');
  const label = [title, city, countText].filter(Boolean).join(', ');

  const content = (
    <>
      <AppText variant={record ? 'card' : 'section'} numberOfLines={2} style={layoutStyles.fill}>
        {title}
        {city !== null && (
          <AppText variant="detail" color="textSecondary" style={styles.city}>{`  ${city}`}</AppText>
        )}
      </AppText>
      <AppText variant="detail" color="textSecondary">
        {countText}
      </AppText>
    </>
  );

  return (
    <View style={{ backgroundColor: colors.background }}>
      {record && onSelectRecord ? (
        <Touchable
          label={label}
          onPress={() => onSelectRecord(record)}
          style={[layoutStyles.row, styles.header]}
        >
          {content}
          <RowChevron />
        </Touchable>
      ) : (
        <View accessible role="heading" aria-label={label} style={[layoutStyles.row, styles.header]}>
          {content}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  city: { fontFamily: 'System', letterSpacing: 0 },
});
