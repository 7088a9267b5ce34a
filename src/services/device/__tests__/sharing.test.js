import { createFileSystem } from '../../../../dev/testing/native/fileSystem';
import { resetPlatform } from '../../../../dev/testing/native/platform';

const DOWNLOAD_URI = 'file:///container/Caches/downloads/1/Fee%20note.pdf';

function loadSharing(platform) {
  const { entries, nativeModule } = createFileSystem(platform);
  const open = jest.fn(async () => ({ success: true }));
  resetPlatform(platform, {
    RNFSManager: nativeModule,
    RNShare: { open, isBase64File: async () => false },
  });
  return { entries, open, sharing: require('../sharing').sharing };
}

test.each([
  ['ios', { urls: [DOWNLOAD_URI] }],
  ['android', { url: DOWNLOAD_URI, type: 'application/pdf' }],
])('on %s a downloaded file is shared without a copy', async (platform, expectedOptions) => {
  const { open, sharing } = loadSharing(platform);

  await sharing.shareFile({
    uri: DOWNLOAD_URI,
    fileName: 'Fee note.pdf',
    contentType: 'application/pdf',
  });

  expect(open.mock.calls[0][0]).toMatchObject(expectedOptions);
});

test("on android an outbox file is copied to the cache, which the library's file provider covers", async () => {
  const { entries, open, sharing } = loadSharing('android');
  entries.set('/container/Documents/segment.aac', 'speech');

  await sharing.shareFiles([
    { uri: 'file:///container/Documents/segment.aac', fileName: 'Backsheet_1.aac' },
  ]);

  const path = open.mock.calls[0][0].urls[0].replace('file://', '');
  expect(path).toMatch(/^\/container\/Caches\/.+\/Backsheet_1\.aac$/);
  expect(entries.get(path)).toBe('speech');
});

test('cancelling the share sheet is not an error', async () => {
  const { open, sharing } = loadSharing('ios');
  open.mockResolvedValue({ success: false });

  await expect(sharing.shareText('Ring Orla')).resolves.toBeUndefined();
});
