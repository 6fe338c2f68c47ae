import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { ActionSheetIOS, AppState, Platform } from 'react-native';

const IDLE_STEP_COUNT = 5;
const IDLE_STEP_MS = 40;
const MENU_ANIMATION_MS = 500;

const elementsWithLayout = new WeakSet();

function isInsideScrollView({ parent }) {
  return parent !== null && (parent.type === 'RCTScrollView' || isInsideScrollView(parent));
}

/** The test renderer has no layout, and LegendList shows no rows before it and its rows have one. */
function emitMissingLayouts() {
  const elements = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.onLayout && !elementsWithLayout.has(node),
  );
  for (const element of elements) {
    elementsWithLayout.add(element);
    const layout = { x: 0, y: 0, width: 390, height: isInsideScrollView(element) ? 64 : 844 };
    element.props.onLayout({ nativeEvent: { layout } });
  }
  return elements.length;
}

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets queries, effects and layout events run, each of which can start the next. */
export async function waitUntilIdle() {
  let idleStepCount = 0;
  while (idleStepCount < IDLE_STEP_COUNT) {
    await advanceTimers(IDLE_STEP_MS);
    const layoutCount = await act(async () => emitMissingLayouts());
    idleStepCount = layoutCount === 0 ? idleStepCount + 1 : 0;
  }
}

export async function pressElement(element) {
  fireEvent.press(element);
  await waitUntilIdle();
}

export const getButton = (name) => screen.getByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });
export const pressButton = (name) => pressElement(getButton(name));
export const selectOption = (name) => pressElement(screen.getByRole('radio', { name }));
export const openTab = (name) => pressElement(screen.getAllByText(name).at(-1));

export function listButtonLabels(name) {
  return screen.queryAllByLabelText(name).map((element) => element.props.accessibilityLabel);
}

export function pressDialogButton(name) {
  return pressElement(within(screen.getByTestId('dialog')).getByRole('button', { name }));
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilIdle();
}

export async function emitEvent(element, eventName, ...eventArguments) {
  fireEvent(element, eventName, ...eventArguments);
  await waitUntilIdle();
}

/** Triggers a swipe action as a screen reader does. Playwright tests the gesture. */
export function performRowAction(rowName, actionName) {
  return emitEvent(getButton(rowName), 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Chooses from the open action sheet, which is native on iOS and rendered on Android. */
export async function chooseMenuAction(label) {
  if (Platform.OS === 'ios') {
    const [{ options }, onSelect] = ActionSheetIOS.showActionSheetWithOptions.mock.lastCall;
    expect(options).toContain(label);
    await act(async () => onSelect(options.indexOf(label)));
  } else {
    await advanceTimers(MENU_ANIMATION_MS);
    fireEvent.press(screen.getAllByText(label).at(-1));
    await advanceTimers(MENU_ANIMATION_MS);
  }
  await waitUntilIdle();
}

export async function setAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  AppState.currentState = state;
  await act(async () => activeCalls.forEach(([, listener]) => listener(state)));
  await waitUntilIdle();
}
