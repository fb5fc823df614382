import { createFakeFileDriver } from '../../../test/fakes/fake-file-driver';
import { listTemporaryPaths } from './temporary-files';

it.each([
  ['android', '/Caches/temporary-1.pdf'],
  ['android', '/Caches/rn_image_picker_lib_temp_1.jpg'],
  ['ios', '/Caches/temporary-1.pdf'],
  ['ios', '/Documents/Inbox/Zeugnis.pdf'],
  ['ios', '/tmp/photo.jpg'],
] as const)('on %s lists %s for deletion', async (os, path) => {
  expect(await listTemporaryPaths(createFakeFileDriver([path]), os)).toEqual([path]);
});

it.each([
  ['android', '/Caches/scanned-pages/1.jpg'],
  ['ios', '/Caches/scanned-pages/1.jpg'],
  ['ios', '/Documents/DOCUMENT_SCAN_0_20270107.jpg'],
] as const)('on %s keeps the scanned page %s', async (os, path) => {
  expect(await listTemporaryPaths(createFakeFileDriver([path]), os)).toEqual([]);
});
