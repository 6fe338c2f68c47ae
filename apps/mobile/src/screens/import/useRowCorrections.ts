import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { describeRejection } from '../../domain/import/importMessages';
import type { RejectedRow } from '../../domain/import/importPlan';
import { useEventSavedEffect } from '../../hooks/records/events';

export interface RowCorrections {
  /** The rejected rows that the user has not saved through the editor. */
  remainingRows: RejectedRow[];
  openRow: (row: RejectedRow) => void;
}

export function useRowCorrections(rejectedRows: readonly RejectedRow[] | undefined): RowCorrections {
  const navigation = useNavigation();
  const [openRowNumber, setOpenRowNumber] = useState(0);
  const [savedRowNumbers, setSavedRowNumbers] = useState<number[]>([]);
  const remainingRows = useMemo(
    () => rejectedRows?.filter((row) => !savedRowNumbers.includes(row.rowNumber)) ?? [],
    [rejectedRows, savedRowNumbers],
  );

  useEventSavedEffect(() => setSavedRowNumbers([...savedRowNumbers, openRowNumber]));

  function openRow({ rowNumber, reason, draft }: RejectedRow): void {
    setOpenRowNumber(rowNumber);
    const notice = {
      title: `Row ${rowNumber}: ${describeRejection(reason)}`,
      message:
        draft.date === undefined
          ? 'Set the date below. Until you do, it shows today’s.'
          : 'Correct it below and save.',
    };
    navigation.navigate('EventEditor', { draft, notice, isDetailSkipped: true });
  }

  return { remainingRows, openRow };
}
