import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { layoutStyles, MIN_TOUCH_SIZE, spacing } from '../../components/theme';
import type { SectionOrder } from '../../domain/events/grouping';

export function SectionOrderButton({
  value,
  onChange,
}: {
  value: SectionOrder;
  onChange: (value: SectionOrder) => void;
}): ReactNode {
  const nextValue = value === 'count' ? 'name' : 'count';
  return (
    <Touchable
      label={`Sorted by ${value}. Sort by ${nextValue}`}
      onPress={() => onChange(nextValue)}
      style={[layoutStyles.row, styles.button]}
    >
      <Icon icon={ArrowUpDown} size={16} />
      <AppText variant="detailStrong" color="accent">{`By ${value}`}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { minHeight: MIN_TOUCH_SIZE, gap: spacing.xs } });
