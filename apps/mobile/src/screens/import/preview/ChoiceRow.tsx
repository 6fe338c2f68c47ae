import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import type { ChoiceProps } from '../../../components/controls/RadioGroup';
import { useActionMenu } from '../../../components/controls/useActionMenu';
import { ListRow } from '../../../components/layout/ListRow';
import { Icon } from '../../../components/text/Icon';

/** A row that shows the selected option and opens the others as a menu. */
export function ChoiceRow<Value>({
  label,
  subtitle,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { subtitle?: string }): ReactNode {
  const showMenu = useActionMenu();
  const actions = options.map((option) => ({ label: option.label, onSelect: () => onChange(option.value) }));
  return (
    <ListRow
      title={label}
      subtitle={subtitle}
      value={options.find((option) => option.value === value)?.label}
      trailing={<Icon icon={ChevronsUpDown} color="textSecondary" size={18} />}
      onPress={() => showMenu(actions, label)}
    />
  );
}
