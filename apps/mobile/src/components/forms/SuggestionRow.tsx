import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '../layout/ListRow';
import { Icon } from '../text/Icon';

/** An autocomplete entry under a `TextField`. */
export function SuggestionRow(
  props: Pick<ListRowProps, 'title' | 'subtitle' | 'query' | 'onPress'>,
): ReactNode {
  return (
    <ListRow {...props} leading={<Icon icon={CornerDownRight} color="textSecondary" />} trailing={null} />
  );
}
