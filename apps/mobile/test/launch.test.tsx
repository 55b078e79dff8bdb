import { launchApp, openLink, vera } from './support/launchApp';
import { screen, userEvent } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';

test('a sign-in link that starts the app signs in, and the token stays readable while the phone is locked', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('roomtone://sign-in?token=from-the-mail');
  const verify = jest.fn(() => ({ token: 'bearer', user: vera }));
  await launchApp({ signedIn: false, server: { 'POST /auth/verify': verify } });

  expect(await screen.findByText('Hi, Vera')).toBeOnTheScreen();
  expect(verify.mock.calls.map(([request]) => request.data)).toEqual(['{"token":"from-the-mail"}']);
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session.1', expect.stringContaining('bearer'), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a keychain that cannot be read is not taken for being signed out', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await launchApp();
  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(await screen.findByRole('tab', { name: /^Rehearse/ })).toBeSelected();
});

test('a link moves the running app', async () => {
  await launchApp();
  await screen.findByRole('tab', { name: /^Rehearse/ });
  await openLink('workspaces');
  expect(await screen.findByRole('button', { name: 'Create band' })).toBeOnTheScreen();
});

test('each new window follows its own link, but not a sign-in link that is spent', async () => {
  const openBy = async (path, options?) => {
    Linking.getInitialURL.mockResolvedValueOnce(`roomtone://${path}`);
    await launchApp(options);
  };
  await openBy('sign-in?token=once', {
    signedIn: false,
    server: { 'POST /auth/verify': { token: 'bearer', user: vera } },
  });
  await screen.findByText('Hi, Vera');
  await screen.unmount();

  await openBy('sign-in?token=once');
  await screen.findByRole('tab', { name: /^Rehearse/ });
  expect(screen.queryByText('Use this sign-in link?')).toBeNull();
  await screen.unmount();

  await openBy('sign-in?token=another');
  expect(await screen.findByText('Use this sign-in link?')).toBeOnTheScreen();
});
