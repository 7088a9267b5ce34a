import { screen, waitFor } from '@testing-library/react-native';
import { WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import { pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import DataExportScreen from '../DataExportScreen';

const SIGNED_URL = 'https://storage.example/export.zip?signature=1';

async function renderExport(fields) {
  const dataExport = {
    id: 'export-1',
    status: 'ready',
    byteCount: 2_150_000_000,
    createdAt: '2027-01-08T12:00:00Z',
    expiresAt: '2027-01-10T12:00:00Z',
    ...fields,
  };
  const { server, services } = await renderScreen(DataExportScreen, {
    routes: {
      [`GET ${WORKSPACE_PATH}/exports`]: { items: [dataExport] },
      [`POST ${WORKSPACE_PATH}/exports/export-1/downloads`]: { url: SIGNED_URL },
    },
  });
  return { ...services, server };
}

test('a running export shows its progress', async () => {
  await renderExport({ status: 'running', progressPct: 40 });

  expect(await screen.findByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();
});

test('the end of an export is shown without a live event', async () => {
  const { server } = await renderExport({ status: 'running', progressPct: 40 });
  await screen.findByRole('progressbar', { value: { now: 40 } });

  server.routes[`GET ${WORKSPACE_PATH}/exports`].items[0].status = 'ready';

  expect(await screen.findByRole('button', { name: 'Download' })).toBeOnTheScreen();
});

test.each([
  [900, '0.9 KB'],
  [1_000_000, '1 MB'],
  [2_160_000_000, '2.2 GB'],
])('an export of %d bytes shows its size as %s', async (byteCount, expected) => {
  await renderExport({ byteCount });

  expect(await screen.findByText(`${expected}, as at`, { exact: false })).toBeOnTheScreen();
});

test('the zip is downloaded without the access token and then shared', async () => {
  const { fileTransfer, sharing } = await renderExport();
  const fileName = 'Backsheet export 2027-01-08.zip';
  fileTransfer.downloadFile.mockResolvedValue({ status: 200, data: { uri: 'file:///export.zip' } });

  await pressButton('Download');

  await waitFor(() =>
    expect(sharing.shareFile).toHaveBeenCalledWith({
      uri: 'file:///export.zip',
      fileName,
      contentType: 'application/zip',
    }),
  );
  expect(fileTransfer.downloadFile).toHaveBeenCalledWith({ url: SIGNED_URL, fileName });
});

test('an interrupted download is reported and nothing is shared', async () => {
  const { fileTransfer, sharing } = await renderExport();
  fileTransfer.downloadFile.mockRejectedValue(new Error('connection reset'));

  await pressButton('Download');

  expect(await screen.findByText(/The download did not finish/)).toBeOnTheScreen();
  expect(sharing.shareFile).not.toHaveBeenCalled();
});
