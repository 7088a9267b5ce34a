import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { JPEG_QUALITY, MAX_IMAGE_DIMENSION } from '../../constants/captures';
import { convertUriToPath, deleteAbsolutePath } from './files';

// Without "compatible", iOS returns HEIC data labelled as JPEG.
const PICKER_OPTIONS = { mediaType: 'photo', assetRepresentationMode: 'compatible' };

async function renderResizedImage(context) {
  // The picker's own width and height can ignore the EXIF orientation.
  const image = await context.renderAsync();
  const longerSide = image.width >= image.height ? 'width' : 'height';
  if (image[longerSide] <= MAX_IMAGE_DIMENSION) {
    return image;
  }
  image.release();
  // `resize` keeps the aspect ratio only when it is given one dimension.
  return context.resize({ [longerSide]: MAX_IMAGE_DIMENSION }).renderAsync();
}

/** The picker's copy still has its location data. An Android gallery may return the original instead. */
async function deletePickerCopy(uri) {
  const path = convertUriToPath(uri);
  if (Platform.OS === 'ios' || path.startsWith(RNFS.CachesDirectoryPath)) {
    await deleteAbsolutePath(path);
  }
}

async function encodeImage(asset, keepsPng) {
  const format = keepsPng && asset.type === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(asset.uri);
  const image = await renderResizedImage(context);
  const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  image.release();
  context.release();
  await deletePickerCopy(asset.uri);
  return { uri };
}

async function encodePickerResult({ errorCode, errorMessage, assets = [] }, maxCount, keepsPng) {
  if (errorCode) {
    throw new Error(`image picker failed, errorCode=${errorCode}, errorMessage=${errorMessage}`);
  }
  const results = [];
  // Older Android pickers ignore `selectionLimit`. One bitmap at a time bounds the memory.
  for (const asset of assets.slice(0, maxCount)) {
    results.push(await encodeImage(asset, keepsPng));
  }
  return results;
}

/** @type {import('../contracts').Photos} */
export const photos = {
  async pickPhotos(maxCount, { keepsPng } = {}) {
    const result = await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount });
    return encodePickerResult(result, maxCount, keepsPng);
  },
  takePhoto: async () => encodePickerResult(await launchCamera(PICKER_OPTIONS), 1),
};
