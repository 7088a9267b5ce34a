import { JPEG_QUALITY, MAX_IMAGE_DIMENSION } from '../../src/constants/captures';

function chooseFiles(attributes) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', ...attributes });
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function encodeJpeg(file) {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_IMAGE_DIMENSION / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(blob) };
}

async function pickPhotos(maxCount) {
  const chosenFiles = await chooseFiles({ multiple: maxCount > 1 });
  return Promise.all(chosenFiles.slice(0, maxCount).map(encodeJpeg));
}

export const photos = { pickPhotos, takePhoto: () => pickPhotos(1) };
