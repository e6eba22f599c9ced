import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { discardExportedFile, exportFile, pickFile } from '@/services/backup-files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const lastShared = () => new File(shareAsync.mock.lastCall[0]);

test('the shared file reads back as it was written', async () => {
  await exportFile('monday.json', '["Zoë 🦷"]');
  expect(lastShared().name).toBe('monday.json');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ canceled: false, result: lastShared() });
  expect(await (await pickFile()).text()).toBe('["Zoë 🦷"]');
});

test('only the newest export stays in the cache, until it is discarded', async () => {
  await exportFile('monday.json', '[]');
  const older = lastShared();
  await exportFile('tuesday.json', '[]');
  expect([older.exists, lastShared().exists]).toEqual([false, true]);
  discardExportedFile();
  expect(lastShared().exists).toBe(false);
});
