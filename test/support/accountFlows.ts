import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

export function generateEmail() {
  return `fan-${randomUUID().slice(0, 8)}@example.com`;
}

export async function openSignIn(app, server) {
  await app.page.goto(`/?${new URLSearchParams({ api: server.url })}`);
  await app.pressButton('Continue with email');
}

/** Starts on the sign-in screen and ends on the list. */
export async function registerAccount(app, server, email) {
  await app.fillField('Email', email);
  await app.pressButton('Create an account');
  await app.fillField('New password', PASSWORD);
  await app.pressButton('Send me a code');
  await expect(app.getField('Code')).toBeVisible();
  await expect(() => app.fillField('Code', server.mailer.getEmailedCode(email))).toPass();
  await expect(app.getButton('New concert')).toBeVisible();
}

/** Starts on the sign-in screen and ends on the list. */
export async function signIn(app, email) {
  await app.fillField('Email', email);
  await app.fillField('Password', PASSWORD);
  await app.pressButton('Sign in');
  await expect(app.getButton('New concert')).toBeVisible();
}

export async function signInOnBothDevices(server, firstApp, secondApp) {
  const email = generateEmail();
  await openSignIn(firstApp, server);
  await registerAccount(firstApp, server, email);
  await openSignIn(secondApp, server);
  await signIn(secondApp, email);
}

/** Starts and ends on a tab. */
export async function syncNow(app) {
  await app.openTab('Settings');
  await Promise.all([app.page.waitForResponse(/\/sync\/pull/), app.pressButton(/^Sync now/)]);
  await expect(app.getText('Up to date')).toBeVisible();
  await app.openTab('Concerts');
}
