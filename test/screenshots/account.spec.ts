import { generateEmail, PASSWORD, signInOnBothDevices, syncNow } from '../support/accountFlows';
import { test } from './fixtures';

test('registration, merge and sync states', async ({ app, server, page, context, captureScreen }) => {
  const email = generateEmail();
  await app.launch({ data: 'sample', api: server.url });
  await app.openTab('Settings');
  await app.pressButton(/^Sign in/);
  await captureScreen('sign-in');
  await app.fillField('Email', email);
  await app.fillField('Password', PASSWORD);
  await app.pressButton('Sign in');
  await captureScreen('sign-in-failed');
  await app.pressButton('Create an account');
  await app.pressButton('Send me a code');
  await captureScreen('register-errors');
  await app.fillField('New password', PASSWORD);
  await app.pressButton('Send me a code');
  await app.fillField('Code', '123');
  await captureScreen('code-entry');
  await app.fillField('Code', server.mailer.getEmailedCode(email));
  await app.getButton('Not now').waitFor();
  await captureScreen('merge-prompt');
  await app.pressDialogButton('Not now');
  await app.openTab('Settings');
  await captureScreen('settings-signed-in');

  // A push that never gets a response keeps the progress on screen.
  await page.route('**/sync/push', () => {});
  await app.pressButton('Add to my account');
  await app.pressDialogButton('Add to my account');
  await app.openTab('Concerts');
  await app.getByRole('progressbar', 'Sending your concerts').waitFor();
  await captureScreen('concerts-syncing');
  await context.setOffline(true);
  await app.openTab('Settings');
  await captureScreen('settings-offline');
  await app.pressButton('Delete account');
  await captureScreen('delete-account');
});

async function editNote(app, note) {
  await app.pressButton(/^Juno Vale, Harbour Hall/);
  await app.pressButton('Edit');
  await app.fillField('Note', note);
  await app.pressButton('Save');
  await app.pressButton('Back');
}

async function shareEventAndEditOffline({ app, secondApp, server, context }) {
  await signInOnBothDevices(server, app, secondApp);
  await app.addEvents([{}]);
  await syncNow(app);
  await syncNow(secondApp);
  await context.setOffline(true);
  await editNote(app, 'Second encore from the balcony.');
}

test('conflicting note', async ({ app, secondApp, server, context, captureScreen }) => {
  await shareEventAndEditOffline({ app, secondApp, server, context });
  await editNote(secondApp, 'Walked home along the water.');
  await syncNow(secondApp);
  await context.setOffline(false);
  await app.pressButton(/Two versions$/);
  await captureScreen('event-conflict');
});

test('note that lost to a deletion, then an account deleted elsewhere', async ({
  app,
  secondApp,
  server,
  context,
  captureScreen,
}) => {
  await shareEventAndEditOffline({ app, secondApp, server, context });
  await secondApp.swipeRow(/^Juno Vale/, 'left');
  await secondApp.pressButton('Delete');
  await secondApp.pressDialogButton('Delete');
  await syncNow(secondApp);
  await context.setOffline(false);
  await app.getButton('Choose what to keep').waitFor();
  await captureScreen('concerts-deleted-conflict');
  await app.pressButton('Choose what to keep');
  await captureScreen('recently-deleted-conflict');
  await app.goBack();

  await secondApp.openTab('Settings');
  await secondApp.pressButton('Delete account');
  await secondApp.pressDialogButton('Delete everything');
  await secondApp.getText('Your account has been deleted').waitFor();
  await app.openTab('Settings');
  await app.pressButton(/^Sync now/);
  await app.getButton('Keep or erase them').waitFor();
  await captureScreen('settings-account-deleted');
});
