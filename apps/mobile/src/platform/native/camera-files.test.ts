import { createFakeFileDriver } from '../../../test/fakes/fake-file-driver';
import { listScannedPages, movePickedPhotos, moveScannedPages } from './camera-files';

it('lists scanned pages in the order of the scan', async () => {
  const fs = createFakeFileDriver(['/Caches/a.jpg', '/Caches/b.jpg', '/Caches/c.jpg']);
  await moveScannedPages(fs, ['/Caches/b.jpg', '/Caches/c.jpg', '/Caches/a.jpg']);

  const paths = await listScannedPages(fs);

  expect(paths.map((path) => fs.initialPaths.get(path))).toEqual([
    '/Caches/b.jpg',
    '/Caches/c.jpg',
    '/Caches/a.jpg',
  ]);
});

it('lists the pages that iOS wrote before it terminated the app, by page index', async () => {
  const scanPaths = [1, 2, 10].map((index) => `/Documents/DOCUMENT_SCAN_${index}_20270107.jpg`);
  const fs = createFakeFileDriver(scanPaths);

  const paths = await listScannedPages(fs);

  expect(paths.map((path) => fs.initialPaths.get(path))).toEqual(scanPaths);
});

it('keeps only one copy of a picked photo', async () => {
  const pickedPath = '/Caches/rn_image_picker_lib_temp_1.jpg';
  const fs = createFakeFileDriver([pickedPath, '/Caches/rn_image_picker_lib_temp_2.jpg']);

  const [path] = await movePickedPhotos(fs, [pickedPath]);

  expect([...fs.initialPaths]).toEqual([[path, pickedPath]]);
});
