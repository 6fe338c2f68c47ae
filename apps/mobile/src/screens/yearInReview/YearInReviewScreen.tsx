import Share from 'lucide-react-native/icons/share';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { SheetHeader } from '../../components/headers/SheetHeader';
import { MeasuredView } from '../../components/layout/MeasuredView';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { QueryContent } from '../../components/states/QueryContent';
import { layoutStyles, spacing } from '../../components/theme';
import { useCatalog } from '../../hooks/records/catalog';
import { useSharePoster } from '../../hooks/statistics/statistics';
import type { ScreenProps } from '../../navigation/routes/routeParameters';
import { POSTER_SIZE, YearPoster } from './YearPoster';

export function YearInReviewScreen({ route }: ScreenProps<'YearInReview'>): ReactNode {
  const { year, role } = route.params;
  const catalogQuery = useCatalog();
  const sharePoster = useSharePoster(year);
  const posterRef = useRef<View>(null);

  return (
    <>
      <SheetHeader title={`Your ${year}`} dismissLabel="Close" />
      <QueryContent query={catalogQuery} subject="your year">
        {({ events }) => (
          <MeasuredView style={[layoutStyles.centered, styles.stage]}>
            {({ width, height }) => (
              // Scaling and rounding apply outside the captured view, so every phone shares the same image.
              <View
                style={[
                  styles.frame,
                  {
                    transform: [{ scale: Math.min(width / POSTER_SIZE.width, height / POSTER_SIZE.height) }],
                  },
                ]}
              >
                <View ref={posterRef} collapsable={false}>
                  <YearPoster events={events} year={year} role={role} />
                </View>
              </View>
            )}
          </MeasuredView>
        )}
      </QueryContent>
      <ScreenFooter>
        <Button
          label="Share image"
          icon={Share}
          isBusy={sharePoster.isPending}
          onPress={() => posterRef.current && sharePoster.mutate(posterRef.current)}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  frame: { position: 'absolute', borderRadius: spacing.xl, overflow: 'hidden' },
});
