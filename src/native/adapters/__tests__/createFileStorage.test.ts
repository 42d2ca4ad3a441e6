import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createFileStorage } from '../createFileStorage';

let cacheDirectory;

const createStorage = (overrides = {}) =>
  createFileStorage({
    CachesDirectoryPath: cacheDirectory,
    exists: async filePath => fs.existsSync(filePath),
    mkdir: filePath => fs.promises.mkdir(filePath, { recursive: true }),
    stat: fs.promises.stat,
    unlink: filePath => fs.promises.rm(filePath, { recursive: true }),
    writeFile: fs.promises.writeFile,
    ...overrides,
  });

beforeEach(() => {
  cacheDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'pacepin cache '));
});

afterEach(() => fs.rmSync(cacheDirectory, { recursive: true }));

it('writes UTF-8 text under the given name and counts its bytes', async () => {
  const { uri, bytes } = await createStorage().writeTextFile('workout.gpx', 'Zürich');

  expect(uri).toMatch(/\/workout\.gpx$/);
  expect(fs.readFileSync(fileURLToPath(uri), 'utf8')).toBe('Zürich');
  expect(bytes).toBe(7);
});

it('keeps an earlier file of the same name', async () => {
  const storage = createStorage();
  const { uri } = await storage.writeTextFile('workout.gpx', 'first');
  await storage.writeTextFile('workout.gpx', 'second');

  expect(fs.readFileSync(fileURLToPath(uri), 'utf8')).toBe('first');
});

it('releases a temporary file, also twice', async () => {
  const storage = createStorage();
  const uri = await storage.writeBase64File('layer.png', 'AAAA');

  await storage.releaseFile(uri);
  await storage.releaseFile(uri);

  expect(fs.existsSync(fileURLToPath(uri))).toBe(false);
});

it.each(['/original.jpg', '/temporary-original.jpg', '/temporary/../original.jpg'])(
  'does not release %s in the cache directory',
  async relativePath => {
    fs.mkdirSync(path.join(cacheDirectory, 'temporary'));
    fs.writeFileSync(cacheDirectory + relativePath, '');

    await createStorage().releaseFile(pathToFileURL(cacheDirectory).href + relativePath);

    expect(fs.existsSync(cacheDirectory + relativePath)).toBe(true);
  },
);

it('clears the files of an earlier launch', async () => {
  await createStorage().writeTextFile('workout.gpx', '');

  await createStorage().clearTemporaryFiles();

  expect(fs.readdirSync(cacheDirectory)).toEqual([]);
});

it('reports a failed write on a full disk as storageFull and leaves nothing', async () => {
  const storage = createStorage({
    writeFile: () => Promise.reject(new Error('ENOENT')),
    getFSInfo: async () => ({ freeSpace: 1024 }),
  });

  await expect(storage.writeTextFile('workout.gpx', 'text')).rejects.toMatchObject({
    code: 'storageFull',
  });
  expect(fs.readdirSync(path.join(cacheDirectory, 'temporary'))).toEqual([]);
});
