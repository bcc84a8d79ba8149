import { buildCodeScan, buildTextScan, buildVisualScan } from '@/testing/sampleScans';

import { createScanFilePath, listScanFilePaths } from '../scanFiles';

describe('createScanFilePath', () => {
  it("puts a file and its subdirectory in the scan's directory", () => {
    expect(createScanFilePath('a', '1/Menu.pdf')).toBe('scans/a/1/Menu.pdf');
  });

  it.each(['', '../photo.jpg', '/photo.jpg', '1/2/Menu.pdf'])('rejects the name "%s"', (name) => {
    expect(() => createScanFilePath('a', name)).toThrow(RangeError);
  });

  it.each(['', '..', 'a/b'])('rejects the id "%s"', (id) => {
    expect(() => createScanFilePath(id, 'photo.jpg')).toThrow(RangeError);
  });
});

describe('listScanFilePaths', () => {
  it('lists nothing for a scan without a photo', () => {
    expect(listScanFilePaths(buildCodeScan('a'))).toEqual([]);
  });

  it('lists the photo and the crop of a visual scan', () => {
    const scan = buildVisualScan('a', { croppedImagePath: 'scans/a/crop.jpg' });
    expect(listScanFilePaths(scan)).toEqual(['scans/a/photo.jpg', 'scans/a/crop.jpg']);
  });

  it('lists each page and the PDF of a text scan once', () => {
    const pagePaths = ['scans/a/photo.jpg', 'scans/a/2.jpg'];
    const pages = pagePaths.map((imagePath) => ({ imagePath, status: 'recognised' as const }));
    const scan = buildTextScan('a', { pages, pdfPath: 'scans/a/1/Menu.pdf' });
    expect(listScanFilePaths(scan)).toEqual([...pagePaths, 'scans/a/1/Menu.pdf']);
  });
});
