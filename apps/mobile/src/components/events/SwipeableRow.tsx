import { useRecyclingEffect } from '@legendapp/list/react-native';
import type { LucideIcon } from 'lucide-react-native';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useDependencies } from '../../hooks/useDependencies';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { layoutStyles, spacing, useTheme } from '../theme';

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  backgroundColor: string;
  onPress: () => void;
}

interface SwipeableRowProps {
  label: string;
  /** Revealed by a swipe to the right. */
  leadingActions: SwipeAction[];
  trailingActions: SwipeAction[];
  onPress: () => void;
  children: ReactNode;
}

const ACTION_WIDTH = 100;

/** A row of a recycling list. Screen readers get the swipe actions as accessibility actions. */
export function SwipeableRow({
  label,
  leadingActions,
  trailingActions,
  onPress,
  children,
}: SwipeableRowProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useDependencies();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const allActions = [...leadingActions, ...trailingActions];

  // Without the reset, an open swipe would move to the item that reuses this row.
  const resetSwipe = useCallback(() => {
    swipeableRef.current?.reset();
    setIsSwiped(false);
  }, []);
  useRecyclingEffect(resetSwipe);

  // The fixed width lets Swipeable measure the panel while its buttons are unmounted.
  function renderActions(actions: SwipeAction[], swipeable: SwipeableMethods): ReactNode {
    return (
      <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
        {isSwiped &&
          actions.map((action) => (
            <Touchable
              key={action.label}
              label={action.label}
              onPress={() => {
                swipeable.close();
                action.onPress();
              }}
              style={[layoutStyles.centered, styles.action, { backgroundColor: action.backgroundColor }]}
            >
              <Icon icon={action.icon} color="onMedia" />
              <AppText variant="caption" color="onMedia" align="center" maxFontSizeMultiplier={1.4}>
                {action.label}
              </AppText>
            </Touchable>
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={(_progress, _translation, swipeable) => renderActions(leadingActions, swipeable)}
      renderRightActions={(_progress, _translation, swipeable) => renderActions(trailingActions, swipeable)}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillOpen={() => haptics.playEffect('selection')}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <Pressable
        role="button"
        aria-label={label}
        accessibilityActions={allActions.map((action) => ({ name: action.label, label: action.label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          allActions.find((action) => action.label === nativeEvent.actionName)?.onPress()
        }
        // The release of a swipe can also count as a press.
        onPress={() => !isSwiped && onPress()}
        style={({ pressed }) => ({
          backgroundColor: pressed || isSwiped ? colors.surface : colors.background,
        })}
      >
        {children}
      </Pressable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1, gap: spacing.xs, padding: spacing.xs },
});
