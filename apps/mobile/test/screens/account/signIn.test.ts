import { screen } from '@testing-library/react-native';
import { ApiError } from '../../../src/domain/sync/apiError';
import { fillField, getButton, openTab, pressButton, queryButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const EMAIL = 'fan@example.com';
const PASSWORD = 'correct horse';

const renderWelcome = (overrides) => renderApp({ preferences: { hasSeenWelcome: false }, overrides });

async function openSignIn() {
  const context = await renderWelcome();
  await pressButton('Continue with email');
  await fillField('Email', EMAIL);
  return context;
}

async function openCodeEntry(buttonName = 'Create an account') {
  const context = await openSignIn();
  await pressButton(buttonName);
  await fillField('New password', PASSWORD);
  await pressButton('Send me a code');
  return context;
}

test('a build without a server offers no sign-in', async () => {
  await renderWelcome({ hasServer: false });

  expect(queryButton(/email|Apple/)).toBeNull();
  expect(getButton('Continue without account')).toBeOnTheScreen();
});

test('Sign in with Apple leads past Welcome', async () => {
  await renderWelcome();

  await pressButton('Sign in with Apple');
  await openTab('Settings');

  expect(screen.getByText('Signed in with Apple')).toBeOnTheScreen();
});

test('a failed Apple sign-in shows a toast and stays on Welcome', async () => {
  const { appleAuthentication } = await renderWelcome();
  appleAuthentication.requestAuthorization.mockRejectedValue(new Error('ERR_REQUEST_UNKNOWN'));

  await pressButton('Sign in with Apple');

  expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();
  expect(getButton('Continue without account')).toBeOnTheScreen();
});

test('a password sign-in leads to the list', async () => {
  await openSignIn();
  await fillField('Password', PASSWORD);

  await pressButton('Sign in');

  expect(getButton(/^Sync now/)).toBeOnTheScreen();
});

test.each([
  ['invalidCredentials', /^Couldn’t sign you in/],
  ['unreachable', /^Couldn’t reach the server/],
  ['rateLimited', /^Too many attempts/],
])('a sign-in that fails with %s shows a toast and keeps the form', async (code, message) => {
  const { accountApi } = await openSignIn();
  accountApi.signIn.mockRejectedValue(new ApiError(code, 'refused'));
  await fillField('Password', PASSWORD);

  await pressButton('Sign in');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('each invalid field shows its own message', async () => {
  await openSignIn();
  await fillField('Email', 'fan');

  await pressButton('Sign in');

  expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});

test('the fields have the hints that password managers read', async () => {
  await openSignIn();

  expect(screen.getByLabelText('Email').props).toMatchObject({
    textContentType: 'username',
    autoComplete: 'email',
  });
  expect(screen.getByLabelText('Password').props).toMatchObject({
    textContentType: 'password',
    autoComplete: 'current-password',
  });
});

test.each([
  ['registration', 'Create an account'],
  ['passwordReset', 'Forgot your password?'],
])('a pasted code completes a %s', async (purpose, buttonName) => {
  const { accountApi } = await openCodeEntry(buttonName);

  await fillField('Code', '123 456');

  expect(accountApi.confirmEmailCode).toHaveBeenCalledWith({
    email: EMAIL,
    password: PASSWORD,
    code: '123456',
    purpose,
  });
  expect(screen.getByText('No concerts yet')).toBeOnTheScreen();
});

test('a wrong code shows an error beside its field', async () => {
  const { accountApi } = await openCodeEntry();
  accountApi.confirmEmailCode.mockRejectedValue(new ApiError('invalidCode', 'refused'));

  await fillField('Code', '000000');

  expect(screen.getByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
});

test('a new code can be requested', async () => {
  const { accountApi } = await openCodeEntry();

  await pressButton('Send a new code');

  expect(accountApi.requestEmailCode).toHaveBeenCalledTimes(2);
});
