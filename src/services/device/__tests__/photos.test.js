import { createFileSystem } from '../../../../dev/testing/native/fileSystem';
import { resetPlatform } from '../../../../dev/testing/native/platform';

/** As in the library, `resize` also enlarges, and distorts when it is given both dimensions. */
function mockImageManipulator(originalSize, savedImages) {
  function manipulate() {
    let size = originalSize;
    const context = {
      release() {},
      resize({ width, height }) {
        const ratio = size.width / size.height;
        size = { width: width ?? height * ratio, height: height ?? width / ratio };
        return context;
      },
      renderAsync: async () => ({
        ...size,
        release() {},
        async saveAsync({ format }) {
          savedImages.push({ ...size, format });
          return { uri: 'file:///container/Caches/encoded.jpg' };
        },
      }),
    };
    return context;
  }
  jest.doMock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate },
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  }));
}

const buildPickerResult = (...paths) => ({
  assets: paths.map(path => ({ uri: `file://${path}` })),
});

function loadPhotos({
  platform = 'ios',
  pickerResult = buildPickerResult('/tmp/photo.jpg'),
  size = { width: 800, height: 600 },
} = {}) {
  const { entries, nativeModule } = createFileSystem(platform);
  const launchPicker = jest.fn((options, callback) => callback(pickerResult));
  const savedImages = [];
  resetPlatform(platform, {
    RNFSManager: nativeModule,
    ImagePicker: { launchCamera: launchPicker, launchImageLibrary: launchPicker },
  });
  mockImageManipulator(size, savedImages);
  return { entries, launchPicker, savedImages, photos: require('../photos').photos };
}

test.each([
  [
    { width: 4000, height: 3000 },
    { width: 2400, height: 1800 },
  ],
  [
    { width: 3000, height: 4000 },
    { width: 1800, height: 2400 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('a photo of %j is re-encoded as a JPEG of %j', async (size, expectedSize) => {
  const { photos, savedImages } = loadPhotos({ size });

  await photos.takePhoto();

  expect(savedImages).toEqual([{ ...expectedSize, format: 'jpeg' }]);
});

test('on ios the picker is asked to convert HEIC', async () => {
  const { launchPicker, photos } = loadPhotos();

  await photos.pickPhotos(3);

  expect(launchPicker.mock.calls[0][0]).toMatchObject({
    assetRepresentationMode: 'compatible',
    selectionLimit: 3,
  });
});

test('on android a picker that ignores the selection limit gives at most maxCount photos', async () => {
  const { photos } = loadPhotos({
    platform: 'android',
    pickerResult: buildPickerResult('/1', '/2', '/3'),
  });

  expect(await photos.pickPhotos(2)).toHaveLength(2);
});

test.each([
  ['ios', '/tmp/photo.jpg', false],
  ['android', '/container/Caches/photo.jpg', false],
  ['android', '/storage/DCIM/photo.jpg', true],
])('on %s, whether the picked file %s is kept is %s', async (platform, path, expectedIsKept) => {
  const { entries, photos } = loadPhotos({ platform, pickerResult: buildPickerResult(path) });
  entries.set(path, 'photo with location');

  await photos.pickPhotos(1);

  expect(entries.has(path)).toBe(expectedIsKept);
});

test('cancelling gives no photos', async () => {
  const { photos } = loadPhotos({ pickerResult: { didCancel: true } });

  expect(await photos.takePhoto()).toEqual([]);
});

test('a picker error rejects', async () => {
  const { photos } = loadPhotos({ pickerResult: { errorCode: 'camera_unavailable' } });

  await expect(photos.takePhoto()).rejects.toThrow('camera_unavailable');
});

test.each([
  ['image/png', 'png'],
  ['image/jpg', 'jpeg'],
])('with keepsPng, an image of type %s is saved as %s', async (type, format) => {
  const pickerResult = { assets: [{ uri: 'file:///tmp/letterhead', type }] };
  const { photos, savedImages } = loadPhotos({ pickerResult });

  await photos.pickPhotos(1, { keepsPng: true });

  expect(savedImages).toMatchObject([{ format }]);
});
