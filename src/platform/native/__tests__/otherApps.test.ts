import { startActivityAsync } from 'expo-intent-launcher';
import { composeAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { linking } from '../linking';
import { mail } from '../mail';
import { sharing } from '../sharing';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  File: function (directory: string, path: string) {
    return { uri: `file:///${directory}/${path}`, contentUri: `content://${directory}/${path}` };
  },
}));

const MANUAL = { path: 'manual.pdf', mimeType: 'application/pdf' };

describe('openDocument', () => {
  it('grants another Android app read access to the file', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await sharing.openDocument(MANUAL);

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://documents/manual.pdf',
      type: 'application/pdf',
      flags: 1,
    });
  });

  it('opens the share sheet on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await sharing.openDocument(MANUAL);

    expect(shareAsync).toHaveBeenCalledWith('file:///documents/manual.pdf', {
      mimeType: 'application/pdf',
    });
  });
});

describe('composeMessage', () => {
  it('attaches files by absolute URI', async () => {
    await mail.composeMessage({ subject: 'Backlog', body: '', attachmentPaths: ['backlog.pdf'] });

    expect(composeAsync).toHaveBeenCalledWith({
      subject: 'Backlog',
      body: '',
      attachments: ['file:///documents/backlog.pdf'],
    });
  });
});

describe('openDirections', () => {
  it.each([
    ['ios', 'maps://?daddr=45.5,-122.6'],
    ['android', 'geo:0,0?q=45.5,-122.6(Pump%20%232%20%26%20valve%20north)'],
  ] as const)('opens the maps app on %s', async (platform, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await linking.openDirections({ lat: 45.5, lon: -122.6 }, 'Pump #2 & valve (north)');

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });
});
