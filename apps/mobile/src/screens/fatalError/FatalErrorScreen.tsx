import { useEffect, type ReactNode } from 'react';
import { ErrorState } from '../../components/states/ErrorState';
import { useDependencies } from '../../hooks/useDependencies';

const TEXTS = {
  database: {
    title: 'Couldn’t open your concerts',
    message:
      'Nothing has been deleted. Check that your phone has free storage and that the app is up to date.',
  },
  render: { title: 'Something went wrong', message: 'Your saved concerts are safe.' },
};

export function FatalErrorScreen({
  cause,
  onRetry,
}: {
  cause: keyof typeof TEXTS;
  onRetry: () => void;
}): ReactNode {
  const { hideSplashScreen } = useDependencies();
  useEffect(() => {
    hideSplashScreen();
  }, [hideSplashScreen]);
  return <ErrorState {...TEXTS[cause]} onRetry={onRetry} />;
}
