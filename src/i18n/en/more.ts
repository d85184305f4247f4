export const more = {
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  settings: 'Settings',
  account: 'Account',
  about: 'About',
  server: 'Server',
  serverVersion: 'Server version',
  appVersion: 'App version',
  signOutTitle: 'Sign out?',
  changeServerTitle: 'Sign out and change server?',
  unsentWork_zero: 'You need a connection to sign in again. Any unsent work stays on this device.',
  unsentWork_one: 'Your 1 unsent change stays on this device. Sign in here again to sync it.',
  unsentWork_other:
    'Your {{count, number}} unsent changes stay on this device. Sign in here again to sync them.',
} as const;
