import { Directory, File, Paths } from 'expo-file-system';

import { files } from '../files';

// jest-expo replaces the native module of expo-file-system with an in-memory file system.

afterEach(() => jest.restoreAllMocks());

it('writes into a directory that does not exist yet', async () => {
  await files.writeFile('reports/backlog.pdf', new Uint8Array([1, 2, 3]));

  expect([...(await files.readFile('reports/backlog.pdf'))]).toEqual([1, 2, 3]);
});

it('replaces an existing file', async () => {
  await files.writeFile('sync-log.txt', 'a long first version');

  await files.writeFile('sync-log.txt', 'short');

  expect(await files.getFileSize('sync-log.txt')).toBe(5);
});

it('leaves no file at the path when a write fails', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await expect(files.writeFile('manual.pdf', 'content')).rejects.toThrow('No space');

  expect(await files.hasFile('manual.pdf')).toBe(false);
});

it('moves an imported photo out of the cache, which the system can purge', async () => {
  const photo = new File(Paths.cache, 'capture.jpg');
  photo.create();

  await files.importFile(photo.uri, 'photos/pump.jpg');

  expect(await files.hasFile('photos/pump.jpg')).toBe(true);
  expect(new File(Paths.cache, 'capture.jpg').exists).toBe(false);
});

it('resolves a path against the current container after an update', async () => {
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///updated/Documents'));

  expect(await files.resolveUri('photos/pump.jpg')).toBe(
    'file:///updated/Documents/photos/pump.jpg',
  );
});

it('creates a multipart part with the name and bytes that expo/fetch reads', async () => {
  await files.writeFile('signatures/dana.png', new Uint8Array([7, 8]));

  const part = (await files.createMultipartPart('signatures/dana.png')) as File;

  expect([part.name, [...(await part.bytes())]]).toEqual(['dana.png', [7, 8]]);
});

it('reports a size of 0 for a missing file', async () => {
  expect(await files.getFileSize('missing.jpg')).toBe(0);
});

it('ignores the deletion of a missing file', async () => {
  await expect(files.deleteFile('missing.jpg')).resolves.toBeUndefined();
});
