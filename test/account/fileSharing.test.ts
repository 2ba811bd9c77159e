import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { loadStore } from '../../src/redux/store';
import { systemFileSharing } from '../../src/services/systemFileSharing';
import { createTestServices } from '../support/createTestServices';
import { createFakeServer } from '../support/fakeServer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareFile(json: string) {
  await systemFileSharing.shareJsonFile('export.json', json);
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

test('shares a file that holds the latest document', async () => {
  await shareFile('{"version":"previous"}');

  const file = await shareFile('{}');

  expect(await file.text()).toBe('{}');
});

test('deletes the shared file', async () => {
  const file = await shareFile('{}');
  expect(file.exists).toBe(true);

  await systemFileSharing.deleteSharedFiles();

  expect(file.exists).toBe(false);
});

test('start-up deletes the files of the previous run', async () => {
  const file = await shareFile('{}');

  await loadStore({ ...createTestServices(createFakeServer()), fileSharing: systemFileSharing });

  expect(file.exists).toBe(false);
});
