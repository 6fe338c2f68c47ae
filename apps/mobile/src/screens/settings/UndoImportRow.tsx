import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/layout/ListRow';
import { Spinner } from '../../components/states/Spinner';
import { useUndoImport, type ImportReceipt } from '../../hooks/importing';
import { useDependencies, useFormatter } from '../../hooks/useDependencies';

export function UndoImportRow({ receipt }: { receipt: ImportReceipt }): ReactNode {
  const { dialogs } = useDependencies();
  const undoImport = useUndoImport();
  const countText = useFormatter().formatCount(
    receipt.createdEvents.length + receipt.extendedEvents.length,
    'concert',
  );

  async function confirmUndo(): Promise<void> {
    const choice = await dialogs.showDialog({
      title: `Undo the import of ${countText}?`,
      message: 'Concerts that you have changed since then stay.',
      buttons: [{ value: 'undo', label: 'Undo', isDestructive: true }],
      dismissLabel: 'Cancel',
    });
    if (choice) undoImport.mutate(receipt);
  }

  return (
    <ListRow
      icon={Undo}
      title="Undo the last import"
      value={countText}
      trailing={undoImport.isPending && <Spinner />}
      onPress={() => void confirmUndo()}
    />
  );
}
