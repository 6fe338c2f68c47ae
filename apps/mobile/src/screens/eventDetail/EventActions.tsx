import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Spinner } from '../../components/states/Spinner';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { radii, spacing, useTheme } from '../../components/theme';
import { getDatePrecision } from '../../domain/dates';
import type { EventSummary } from '../../domain/records';
import { useAddPhotos } from '../../hooks/photos/photos';
import { useAddToCalendar, useOpenRoute } from '../../hooks/records/calendarAndRoute';

interface ActionTileProps {
  label: string;
  icon: LucideIcon;
  isBusy?: boolean;
  onPress: () => void;
}

function ActionTile({ label, icon, isBusy, onPress }: ActionTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      {isBusy ? <Spinner /> : <Icon icon={icon} />}
      <AppText variant="caption" align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function EventActions({ event }: { event: EventSummary }): ReactNode {
  const addToCalendar = useAddToCalendar();
  const openRoute = useOpenRoute();
  const addPhotos = useAddPhotos(event.id);

  return (
    <View style={styles.row}>
      {getDatePrecision(event.date) === 'day' && (
        <ActionTile label="Add to calendar" icon={CalendarPlus} onPress={() => addToCalendar(event)} />
      )}
      <ActionTile label="Route" icon={Navigation} onPress={() => openRoute(event.venue)} />
      <ActionTile
        label="Add photos"
        icon={ImagePlus}
        isBusy={addPhotos.isPending}
        onPress={() => addPhotos.mutate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
  },
});
