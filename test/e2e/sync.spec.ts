import { generateEmail, registerAccount, signInOnBothDevices, syncNow } from '../support/accountFlows';
import { createImageFile } from '../support/files';
import { expect, test } from '../support/fixtures';

const EVENT_LABEL = 'Juno Vale, Harbour Hall, Hamburg, 10 June 2023';

test('acceptance 11: an event added offline is pending, and reaches a second device after reconnecting', async ({
  app,
  secondApp,
  server,
  context,
}) => {
  await signInOnBothDevices(server, app, secondApp);
  await context.setOffline(true);
  await app.addEvents([{}]);
  await expect(app.getButton(`${EVENT_LABEL}, Pending`)).toBeVisible();

  await context.setOffline(false);
  await expect(app.getButton(EVENT_LABEL)).toBeVisible();
  await syncNow(secondApp);

  await expect(secondApp.getButton(EVENT_LABEL)).toBeVisible();
});

test('a manual photo reaches a second device at 2048 pixels', async ({ app, secondApp, server }) => {
  await signInOnBothDevices(server, app, secondApp);
  await app.addEvent();
  await app.chooseFiles('Add photos', [await createImageFile()]);
  await expect(app.getButton('Photo 1, Manual')).toBeVisible();
  await app.goBack();

  await syncNow(app);
  await syncNow(secondApp);
  await secondApp.pressButton(EVENT_LABEL);

  await expect(secondApp.getButton('Photo 1, Manual').locator('img')).toHaveJSProperty('naturalWidth', 2048);
});

test('events logged without an account merge into it and sync', async ({ app, server }) => {
  await app.launch({ api: server.url });
  await app.addEvents([{}]);
  await app.openTab('Settings');
  await app.pressButton(/^Sign in/);
  await registerAccount(app, server, generateEmail());

  await expect(app.getText('Add 1 concert to your account?')).toBeVisible();
  await app.pressDialogButton('Add to my account');

  await expect(app.getButton(EVENT_LABEL)).toBeVisible();
});

test('deleting an Apple account can keep its events on the phone', async ({ app, server, page }) => {
  await page.goto(`/?${new URLSearchParams({ api: server.url })}`);
  await app.pressButton('Sign in with Apple');
  await app.addEvents([{}]);
  await app.openTab('Settings');

  await app.pressButton('Delete account');
  await app.pressDialogButton('Delete, keep on this phone');

  await expect(app.getText('Your account has been deleted')).toBeVisible();
  await expect(app.getButton(EVENT_LABEL)).toBeVisible();
});

test('the signed-out app sends no request to any server but the one that serves its bundle', async ({
  app,
  server,
  page,
  baseURL,
}) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await app.launch({ api: server.url, photos: 'granted', store: 'owned' });

  await app.addEvent();
  await app.chooseFiles('Add photos', [await createImageFile()]);
  await app.goBack();
  for (const tabName of ['Map', 'Statistics', 'Settings']) await app.openTab(tabName);
  await page.reload();
  await expect(app.getButton(EVENT_LABEL)).toBeVisible();

  expect(requestedUrls.filter((url) => url.startsWith('http') && !url.startsWith(baseURL))).toEqual([]);
});
