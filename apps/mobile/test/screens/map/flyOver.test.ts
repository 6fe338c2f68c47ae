import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { advanceTimers, getButton, pressButton, setAppState } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

beforeEach(() => {
  AppState.currentState = 'active';
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
});

async function openFlyOver(device) {
  await renderApp({ events: [{}], device });
  await pressButton(/, 10 June 2023/);
  await pressButton(/^Harbour Hall, Hamburg/);
  await pressButton('Fly over');
}

function getHeadingDegrees() {
  return Number(/\d+/.exec(screen.getByLabelText(/^Aerial view at/).props['aria-label'])[0]);
}

async function measureDegreesPerSecond() {
  const startDegrees = getHeadingDegrees();
  await advanceTimers(1000);
  return getHeadingDegrees() - startDegrees;
}

test('the camera orbits the venue', async () => {
  await openFlyOver();

  expect(await measureDegreesPerSecond()).toBeGreaterThan(5);
});

test('Pause stops the orbit', async () => {
  await openFlyOver();

  await pressButton('Pause');

  expect(await measureDegreesPerSecond()).toBe(0);
});

test('the orbit stops in the background', async () => {
  await openFlyOver();

  await setAppState('background');

  expect(await measureDegreesPerSecond()).toBe(0);
});

test('the orbit resumes where it was paused', async () => {
  await openFlyOver();
  await pressButton('Pause');
  const pausedDegrees = getHeadingDegrees();

  await advanceTimers(5000);
  await pressButton('Play');

  expect(getHeadingDegrees() - pausedDegrees).toBeLessThan(5);
});

test('under Reduce Motion, the orbit waits for Play', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  await openFlyOver();
  expect(await measureDegreesPerSecond()).toBe(0);

  await pressButton('Play');

  expect(await measureDegreesPerSecond()).toBeGreaterThan(5);
});

test('offline, a notice explains the missing imagery', async () => {
  await openFlyOver({ network: 'offline' });

  expect(screen.getByText('You’re offline. Aerial images need a connection.')).toBeOnTheScreen();
});

test('Close returns to the venue', async () => {
  await openFlyOver();

  await pressButton('Close');

  expect(getButton('Fly over')).toBeOnTheScreen();
});
