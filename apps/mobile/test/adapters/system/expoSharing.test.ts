import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { createExpoSharing } from '../../../src/adapters/system/expoSharing';
import { contentsByUri } from '../fileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('../fileSystemMock'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const sharing = createExpoSharing();

test('CSV is shared as a file with its extension and MIME type', async () => {
  await sharing.shareCsv('concerts.csv', 'date');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/concerts.csv', { mimeType: 'text/csv' });
});

test('the CSV file is UTF-8 and keeps its byte order mark', async () => {
  await sharing.shareCsv('concerts.csv', '\ufeffö');

  expect(contentsByUri.get('file:///cache/concerts.csv')).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xb6]);
});

test('a captured view is shared as a decoded PNG file', async () => {
  captureRef.mockResolvedValue('iVBORw==');

  await sharing.shareViewAsPng('poster.png', {});

  expect(contentsByUri.get('file:///cache/poster.png')).toEqual([0x89, 0x50, 0x4e, 0x47]);
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/poster.png', { mimeType: 'image/png' });
});
