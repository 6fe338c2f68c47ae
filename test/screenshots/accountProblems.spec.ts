import { generateEmail, openSignIn, registerAccount } from '../support/accountFlows';
import { createImageFile } from '../support/files';
import { test } from './fixtures';

test.beforeEach(async ({ app, server }) => {
  await openSignIn(app, server);
  await registerAccount(app, server, generateEmail());
});

test('expired session and password reset', async ({ app, server, captureScreen }) => {
  await server.dependencies.database.deleteFrom('sessions').execute();
  await app.addEvents([{}]);
  await app.getButton('Sign in again').waitFor();
  await captureScreen('concerts-session-expired');
  await app.pressButton('Sign in again');
  await app.pressButton('Forgot your password?');
  await captureScreen('password-reset');
});

test.describe('with a photo quota of 1 byte', () => {
  test.use({ serverOverrides: { photoQuotaBytes: 1 }, expectedHttpStatuses: [403] });

  test('rejected photo', async ({ app, captureScreen }) => {
    await app.addEvent();
    await app.chooseFiles('Add photos', [await createImageFile()]);
    await app.getButton('Photo 1, Manual').waitFor();
    await app.goBack();
    await app.openTab('Settings');
    await app.getText('1 photo only on this phone').waitFor();
    await captureScreen('settings-photo-quota');
  });
});

test.describe('with a quota of 1 row', () => {
  test.use({ serverOverrides: { rowQuota: 1 }, expectedHttpStatuses: [403] });

  test('full account', async ({ app, captureScreen }) => {
    await app.addEvents([{}]);
    await app.getText('Your account is full').waitFor();
    await captureScreen('concerts-row-quota');
  });
});
