import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventRowContext } from '../../domain/events/eventRowContext';
import { groupEventsByYear } from '../../domain/events/grouping';
import type { EventSummary } from '../../domain/records';
import { HeroHeader, useHeroCollapse, type HeroHeaderProps } from '../headers/HeroHeader';
import { spacing } from '../theme';
import { EventList } from './EventList';
import type { EventRowScope } from './EventRowContent';

interface HeroEventListProps extends Omit<HeroHeaderProps, 'isCollapsed'> {
  hero: ReactNode;
  events: readonly EventSummary[];
  rowContext: EventRowContext;
  rowScope: EventRowScope;
  /** Content between the hero and the events. */
  children: ReactNode;
}

/** The layout of the artist, venue and tour screens. */
export function HeroEventList({
  hero,
  events,
  rowContext,
  rowScope,
  children,
  ...headerProps
}: HeroEventListProps): ReactNode {
  const { isCollapsed, onScroll } = useHeroCollapse();
  const sections = useMemo(() => groupEventsByYear(events), [events]);
  return (
    <>
      <HeroHeader {...headerProps} isCollapsed={isCollapsed} />
      <EventList
        sections={sections}
        rowContext={rowContext}
        rowScope={rowScope}
        onScroll={onScroll}
        header={
          <View>
            {hero}
            <View style={styles.summary}>{children}</View>
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
