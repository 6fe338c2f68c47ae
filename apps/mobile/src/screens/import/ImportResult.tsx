import { useNavigation } from '@react-navigation/native';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { SheetHeader } from '../../components/headers/SheetHeader';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { Message, MessageState } from '../../components/states/MessageState';
import { joinDetails } from '../../domain/formatter';
import { useUndoImport, type ImportReceipt } from '../../hooks/importing';
import { useFormatter } from '../../hooks/useDependencies';
import { RejectedRowList } from './RejectedRowList';
import type { RowCorrections } from './useRowCorrections';

export function ImportResult({
  receipt,
  corrections,
}: {
  receipt: ImportReceipt;
  corrections: RowCorrections;
}): ReactNode {
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const undoImport = useUndoImport();
  const { createdEvents, createdArtists, createdVenues, extendedEvents } = receipt;
  const header = <SheetHeader title="Import" dismissLabel="Close" />;

  if (undoImport.isSuccess) {
    const { keptEventCount } = undoImport.data;
    const message =
      keptEventCount > 0
        ? `Kept: ${formatCount(keptEventCount, 'concert')} that you have changed since.`
        : 'Your concerts are as they were before.';
    return (
      <MessageState icon={Undo} title="Import undone" message={message}>
        {header}
        <Button label="Done" onPress={() => navigation.goBack()} />
      </MessageState>
    );
  }
  return (
    <>
      {header}
      <RejectedRowList corrections={corrections}>
        <Message
          title={`${formatCount(createdEvents.length + extendedEvents.length, 'concert')} imported`}
          message={joinDetails(
            formatCount(createdArtists.length, 'new artist'),
            formatCount(createdVenues.length, 'new venue'),
            extendedEvents.length > 0 && `${formatCount(extendedEvents.length, 'line-up')} extended`,
          )}
        />
      </RejectedRowList>
      <ScreenFooter>
        <Button
          label="See my concerts"
          isDisabled={undoImport.isPending}
          onPress={() => navigation.navigate('Tabs', { screen: 'Concerts' }, { pop: true })}
        />
        <Button
          label="Undo the import"
          variant="plain"
          isBusy={undoImport.isPending}
          onPress={() => undoImport.mutate(receipt)}
        />
      </ScreenFooter>
    </>
  );
}
