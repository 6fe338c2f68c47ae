import type { FakeDevice } from '../fakes/fakeDevice';

const TURN_DEGREES_BY_KEY: Record<string, number> = { ArrowLeft: -5, ArrowRight: 5 };

/** The arrow keys turn the compass, and the browser's offline mode takes the device offline. */
export function forwardBrowserEvents({ compass: { heading }, networkStatus }: FakeDevice): void {
  addEventListener('keydown', ({ key }) =>
    heading.setValue(heading.getValue() + (TURN_DEGREES_BY_KEY[key] ?? 0)),
  );
  addEventListener('online', () => networkStatus.setIsOnline(true));
  addEventListener('offline', () => networkStatus.setIsOnline(false));
}
