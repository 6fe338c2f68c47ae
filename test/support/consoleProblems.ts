/** Messages from the browser itself, and from the browser or development builds of libraries. */
const THIRD_PARTY_MESSAGES = [
  // Chromium logs each request that fails or is refused.
  /Failed to load resource: (net::ERR_(INTERNET_DISCONNECTED|CONNECTION_)|.*status of 401)/,
  // React Navigation
  /props\.pointerEvents is deprecated/,
  // Reanimated
  /Reduced motion setting is enabled/,
  // LegendList forwards these ScrollView props, which the phone needs, to a DOM element.
  /React does not recognize .* (keyboardShouldPersistTaps|keyboardDismissMode)/,
  // LegendList sizes its row pool for the first data, and logs this hint when a short list grows.
  /No unused container available/,
  // The toast library's custom animations are not supported in a browser.
  /Couldn't load entering\/exiting animation/,
  // The action sheet
  /`useNativeDriver` is not supported|BackHandler is not supported on web/,
];

/** Returns an array that receives the errors and warnings of `page`. */
export function collectConsoleProblems(page, expectedHttpStatuses) {
  const ignoredMessages = [
    ...THIRD_PARTY_MESSAGES,
    ...expectedHttpStatuses.map((status) => new RegExp(`Failed to load resource: .*status of ${status}`)),
  ];
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !ignoredMessages.some((pattern) => pattern.test(message.text())))
      problems.push(message.text());
  });
  return problems;
}
