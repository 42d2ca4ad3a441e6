import { closeBrowser, closePages } from './openPreview';

afterEach(async () => {
  expect(await closePages()).toEqual([]);
});

afterAll(closeBrowser);
