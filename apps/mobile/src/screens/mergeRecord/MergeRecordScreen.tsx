import Merge from 'lucide-react-native/icons/merge';
import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { SheetHeader } from '../../components/headers/SheetHeader';
import { SearchableRecordList } from '../../components/records/SearchableRecordList';
import { MessageState } from '../../components/states/MessageState';
import { QueryContent } from '../../components/states/QueryContent';
import { AppText } from '../../components/text/AppText';
import { layoutStyles } from '../../components/theme';
import { isVenue, type RecordGroup } from '../../domain/events/grouping';
import { listArtistGroups, listVenueGroups } from '../../domain/events/suggestions';
import type { Catalog } from '../../domain/records';
import { useMergeRecord } from '../../hooks/records/artistsAndVenues';
import { useCatalog } from '../../hooks/records/catalog';
import { useRecordNavigation } from '../../hooks/records/useRecordNavigation';
import { useDependencies } from '../../hooks/useDependencies';
import type { ScreenProps } from '../../navigation/routes/routeParameters';

export function MergeRecordScreen({ navigation, route }: ScreenProps<'MergeRecord'>): ReactNode {
  const { source } = route.params;
  const { dialogs } = useDependencies();
  const catalogQuery = useCatalog();
  const mergeRecord = useMergeRecord();
  const { returnToMergeTarget } = useRecordNavigation();
  const noun = isVenue(source) ? 'venue' : 'artist';

  async function confirmMerge({ record: target }: RecordGroup): Promise<void> {
    const choice = await dialogs.showDialog({
      title: `Merge into ${target.name}?`,
      message: `The concerts of ${source.name} move there, and that name is removed. This can’t be undone.`,
      buttons: [{ value: 'merge', label: 'Merge', isDestructive: true }],
      dismissLabel: 'Cancel',
    });
    if (choice === 'merge')
      mergeRecord.mutate({ source, targetId: target.id }, { onSuccess: () => returnToMergeTarget(target) });
  }

  function renderTargets(catalog: Catalog): ReactNode {
    const groups: RecordGroup[] = isVenue(source) ? listVenueGroups(catalog) : listArtistGroups(catalog);
    const targets = groups.filter((group) => group.record.id !== source.id);
    if (targets.length === 0) {
      return (
        <MessageState
          icon={Merge}
          title="Nothing to merge with"
          message={`${source.name} is your only ${noun}.`}
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </MessageState>
      );
    }
    return (
      <>
        <AppText color="textSecondary" numberOfLines={3} style={layoutStyles.screenMargin}>
          Choose the {noun} that gets the concerts of {source.name}.
        </AppText>
        <SearchableRecordList
          searchLabel={`Search ${noun}s`}
          groups={targets}
          onSelect={(group) => void confirmMerge(group)}
        />
      </>
    );
  }

  return (
    <>
      <SheetHeader title={`Merge ${noun}`} />
      <QueryContent query={catalogQuery} subject={`your ${noun}s`}>
        {renderTargets}
      </QueryContent>
    </>
  );
}
