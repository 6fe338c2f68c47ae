import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from '../controls/Button';
import { MessageState } from './MessageState';

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message = 'Nothing has been lost.',
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <MessageState icon={TriangleAlert} title={title} message={message}>
      <Button label="Try again" onPress={onRetry} />
    </MessageState>
  );
}
