import type { ReactNode } from 'react';
import { AddEventButton } from '../../components/events/AddEventButton';
import { MessageState } from '../../components/states/MessageState';

export function EmptyConcerts(): ReactNode {
  return (
    <MessageState title="No concerts yet" message="Start with the last one you went to.">
      <AddEventButton />
    </MessageState>
  );
}
