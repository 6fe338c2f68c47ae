// Jest gives tests a copy of `process`; only the original's TZ variable changes the time zone of Date.
const { env: environment } = process.getBuiltinModule('node:process');
const originalTimeZone = environment.TZ;

afterEach(() => {
  if (originalTimeZone === undefined) delete environment.TZ;
  else environment.TZ = originalTimeZone;
});

/** Sets the device's time zone until the end of the test. */
export function setTimeZone(timeZone) {
  environment.TZ = timeZone;
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
}
