import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { IconButton } from '../controls/IconButton';
import { useActionMenu, type MenuAction } from '../controls/useActionMenu';
import { useTheme } from '../theme';
import { HeaderItems } from './HeaderItems';

const COLLAPSE_OFFSET = 110;

interface ScrollEvent {
  nativeEvent: { contentOffset: { y: number } };
}

export function useHeroCollapse(): { isCollapsed: boolean; onScroll: (event: ScrollEvent) => void } {
  const [isCollapsed, setIsCollapsed] = useState(false);
  return {
    isCollapsed,
    onScroll: (event) => setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET),
  };
}

export interface HeroHeaderProps {
  title: string;
  isCollapsed: boolean;
  /** True for a hero that follows the theme, such as a map. Cover art is always dark. */
  isHeroThemed?: boolean;
  editing?: { onEdit: () => void; menuActions: readonly MenuAction[] };
}

/** Configures a native header that floats over a hero image, and becomes a titled bar once that scrolls away. */
export function HeroHeader({ title, isCollapsed, isHeroThemed, editing }: HeroHeaderProps): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { colors } = useTheme();
  const showMenu = useActionMenu();

  useLayoutEffect(() => {
    const variant = isCollapsed ? 'surface' : 'media';
    navigation.setOptions({
      title: isCollapsed ? title : '',
      headerStyle: { backgroundColor: isCollapsed ? colors.background : 'transparent' },
      headerLeft: () => (
        <HeaderItems>
          <IconButton label="Back" icon={ChevronLeft} variant={variant} onPress={() => navigation.goBack()} />
        </HeaderItems>
      ),
      headerRight:
        editing &&
        (() => (
          <HeaderItems>
            <IconButton label="Edit" icon={Pencil} variant={variant} onPress={editing.onEdit} />
            <IconButton
              label="More actions"
              icon={Ellipsis}
              variant={variant}
              onPress={() => showMenu(editing.menuActions)}
            />
          </HeaderItems>
        )),
    } satisfies NativeStackNavigationOptions);
  }, [navigation, title, isCollapsed, editing, colors, showMenu]);

  // The screen outlives this component when its record is deleted elsewhere.
  useLayoutEffect(() => () => navigation.setOptions({ headerRight: undefined }), [navigation]);

  return isFocused && !isCollapsed && !isHeroThemed ? <StatusBar style="light" /> : null;
}
