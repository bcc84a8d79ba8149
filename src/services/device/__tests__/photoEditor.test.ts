import { ImageManipulator } from 'expo-image-manipulator';

import { nativePhotoEditor } from '../photoEditor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockPhoto(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'edited.jpg' })),
  };
  const context = {
    resize: jest.fn(),
    crop: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => image,
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { image, context };
}

it.each([
  [4032, 3024, [[{ width: 2048 }]]],
  [3024, 4032, [[{ height: 2048 }]]],
  [1200, 1600, []],
])(
  'limits the long edge of a %i × %i photo without enlarging it',
  async (width, height, expectedCalls) => {
    const { context } = mockPhoto(width, height);
    await nativePhotoEditor.downscalePhoto('photo.heic');

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  },
);

it('re-encodes a small photo too, which drops its EXIF data', async () => {
  const { image } = mockPhoto(100, 100);

  expect(await nativePhotoEditor.downscalePhoto('photo.jpg')).toBe('edited.jpg');
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('converts a crop region to whole pixels inside the photo', async () => {
  const { context } = mockPhoto(1001, 2001);
  await nativePhotoEditor.cropPhoto('photo.jpg', { x: 0.5, y: 0.5, width: 0.5, height: 0.5 });

  expect(context.crop).toHaveBeenCalledWith({
    originX: 500,
    originY: 1000,
    width: 500,
    height: 1000,
  });
});
