import { MAX_RATING } from '@concert-history/protocol/limits';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { rowStyle } from '../../components/layout/ListRow';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { layoutStyles, MIN_TOUCH_SIZE, spacing } from '../../components/theme';
import type { EventFormValues } from '../../domain/forms/eventForm';
import { useFormatter } from '../../hooks/useDependencies';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

/** A tap on the current rating clears it. */
export function RatingField(): ReactNode {
  const { formatCount } = useFormatter();
  const { value, onChange } = useController<EventFormValues, 'rating'>({ name: 'rating' }).field;

  return (
    <View style={[rowStyle, styles.row]}>
      <Icon icon={Star} />
      <AppText style={styles.label}>Rating</AppText>
      <View role="radiogroup" aria-label="Rating" style={styles.stars}>
        {RATINGS.map((rating) => {
          const isFilled = rating <= (value ?? 0);
          return (
            <Touchable
              key={rating}
              role="radio"
              label={formatCount(rating, 'star')}
              aria-checked={rating === value}
              onPress={() => onChange(rating === value ? null : rating)}
              style={[layoutStyles.centered, styles.star]}
            >
              <Icon
                icon={Star}
                size={26}
                color={isFilled ? 'ratingIcon' : 'textSecondary'}
                isFilled={isFilled}
              />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', rowGap: 0, paddingRight: spacing.sm },
  label: { flexGrow: 1, paddingVertical: 10 },
  stars: { flexDirection: 'row' },
  star: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
