import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import GitCompare from 'lucide-react-native/icons/git-compare-arrows';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Ticket from 'lucide-react-native/icons/ticket';
import { getEventStatus, type EventStatus } from '../../domain/events/eventStatus';
import type { EventSummary, IsoDate } from '../../domain/records';
import type { BadgeProps } from '../text/Badge';

const STATUS_BADGES: Record<EventStatus, BadgeProps[]> = {
  past: [],
  today: [{ label: 'Today', icon: Ticket, color: 'accent' }],
  planned: [{ label: 'Planned', icon: Clock }],
  cancelled: [{ label: 'Cancelled', icon: Ban, color: 'danger' }],
};
const PLAYED_BADGE: BadgeProps = { label: 'Played', icon: MicVocal };
const PENDING_BADGE: BadgeProps = { label: 'Pending', icon: CloudUpload, color: 'warning' };
const CONFLICT_BADGE: BadgeProps = { label: 'Two versions', icon: GitCompare, color: 'warning' };

export function getEventBadges(event: EventSummary, today: IsoDate, isSignedIn: boolean): BadgeProps[] {
  const badges = [...STATUS_BADGES[getEventStatus(event, today)]];
  if (event.role === 'played') badges.push(PLAYED_BADGE);
  if (event.syncState === 'conflict') badges.push(CONFLICT_BADGE);
  else if (isSignedIn && event.syncState !== 'synced') badges.push(PENDING_BADGE);
  return badges;
}
