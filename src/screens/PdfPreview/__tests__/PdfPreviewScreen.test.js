import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../dev/testing/createFakeServices';
import { pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import PdfPreviewScreen from '../PdfPreviewScreen';

const PARAMS = { path: 'drafts/draft-1/file?format=pdf', fileName: 'Letter.pdf' };

test.each([
  [false, 0],
  [true, 1],
])('with isShareable=%s there are %d Share buttons', async (isShareable, expectedCount) => {
  await renderScreen(PdfPreviewScreen, { params: { ...PARAMS, isShareable } });

  await screen.findByTestId('pdf-view');
  expect(screen.queryAllByRole('button', { name: 'Share' })).toHaveLength(expectedCount);
});

test('a refused download shows the reason', async () => {
  const services = createFakeServices();
  services.fileTransfer.downloadFile.mockResolvedValue({
    status: 409,
    data: { message: 'This draft is not ready yet.' },
  });

  await renderScreen(PdfPreviewScreen, { params: PARAMS, services });

  expect(await screen.findByText('This draft is not ready yet.')).toBeOnTheScreen();
});

test('Retry downloads a file again after the viewer failed to open it', async () => {
  const { services } = await renderScreen(PdfPreviewScreen, { params: PARAMS });
  fireEvent(await screen.findByTestId('pdf-view'), 'error', new Error('invalid PDF'));

  await pressButton('Retry');

  await screen.findByTestId('pdf-view');
  expect(services.fileTransfer.downloadFile).toHaveBeenCalledTimes(2);
});
