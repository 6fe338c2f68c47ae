import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import GitCompare from 'lucide-react-native/icons/git-compare-arrows';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactNode } from 'react';
import { AccountDeletedBanner } from '../../components/account/AccountDeletedBanner';
import { DeletedConflictsBanner } from '../../components/account/DeletedConflictsBanner';
import { RowQuotaBanner } from '../../components/account/RowQuotaBanner';
import { SessionExpiredBanner } from '../../components/account/SessionExpiredBanner';
import { isLongTransfer, SyncProgressCard } from '../../components/account/SyncProgressCard';
import { Banner, type BannerProps } from '../../components/states/Banner';
import type { EventId, EventSummary } from '../../domain/records';
import type { HeldBackRow, SyncStatus } from '../../domain/sync/syncStatus';
import { useDeletedAccountPrompt } from '../../hooks/account/deletedAccount';
import { useSignedOutEvents } from '../../hooks/account/signedOutEvents';
import { useDeletedEventConflicts } from '../../hooks/account/textConflicts';
import { useCatalog } from '../../hooks/records/catalog';
import { useFormatter } from '../../hooks/useDependencies';

function findAffectedEventIds(events: readonly EventSummary[], rows: readonly HeldBackRow[]): EventId[] {
  const rowIds = new Set(rows.map((row) => row.id));
  return events
    .filter(({ id, venueId, artistIds }) => [id, venueId, ...artistIds].some((rowId) => rowIds.has(rowId)))
    .map((event) => event.id);
}

/** Everything about sync that needs the user's attention. */
export function SyncNotices({ status }: { status: SyncStatus }): ReactNode {
  const { state, progress, conflictEventIds, heldBackRows, rejectedPhotos } = status;
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const events = useCatalog().data?.events ?? [];
  const signedOutEvents = useSignedOutEvents();
  const deletedConflictCount = useDeletedEventConflicts().size;
  const showDeletedAccountPrompt = useDeletedAccountPrompt();
  const isPhotoQuotaExceeded = rejectedPhotos.some((photo) => photo.reason === 'quotaExceeded');

  function createReviewAction(title: string, getEventIds: () => EventId[]): BannerProps['action'] {
    return {
      label: 'Show the concerts',
      onPress: () => navigation.navigate('EventSelection', { title, eventIds: getEventIds() }),
    };
  }

  if (status.isAccountDeleted)
    return <AccountDeletedBanner onChoose={() => void showDeletedAccountPrompt()} />;
  return (
    <>
      {state === 'sessionExpired' && <SessionExpiredBanner />}
      {status.isRowQuotaExceeded && <RowQuotaBanner />}
      {progress && isLongTransfer(progress) && <SyncProgressCard progress={progress} />}
      {signedOutEvents.eventCount > 0 && (
        <Banner
          icon={Merge}
          title={`${formatCount(signedOutEvents.eventCount, 'concert')} outside your account`}
          message={
            signedOutEvents.isMerging
              ? 'Adding to your account…'
              : 'Logged on this phone while you were signed out.'
          }
          action={
            signedOutEvents.isMerging
              ? undefined
              : { label: 'Add to my account', onPress: () => void signedOutEvents.offerMerge() }
          }
        />
      )}
      {conflictEventIds.length > 0 && (
        <Banner
          icon={GitCompare}
          iconColor="warning"
          title={`${formatCount(conflictEventIds.length, 'concert')} with two versions`}
          message="A note or setlist was changed on two devices. Choose what to keep."
          action={createReviewAction('Two versions', () => conflictEventIds)}
        />
      )}
      {deletedConflictCount > 0 && <DeletedConflictsBanner eventCount={deletedConflictCount} />}
      {heldBackRows.length > 0 && (
        <Banner
          icon={CloudAlert}
          iconColor="warning"
          title={`${formatCount(heldBackRows.length, 'change')} can’t sync`}
          message="Open the concert and its venue, check the details and save again."
          action={createReviewAction('Not synced', () => findAffectedEventIds(events, heldBackRows))}
        />
      )}
      {rejectedPhotos.length > 0 && (
        <Banner
          icon={CloudAlert}
          iconColor="warning"
          title={`${formatCount(rejectedPhotos.length, 'photo')} only on this phone`}
          message={
            isPhotoQuotaExceeded
              ? 'Your account’s photo storage is full. Remove some photos to make room.'
              : 'The server can’t accept the file. Remove the photo and add it again.'
          }
          action={createReviewAction('Photos not synced', () => rejectedPhotos.map((photo) => photo.eventId))}
        />
      )}
    </>
  );
}
