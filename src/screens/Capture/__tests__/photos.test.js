import { screen } from '@testing-library/react-native';
import { pressButton, selectTab } from '../../../../dev/testing/formActions';
import { readStoredItems } from '../../../../dev/testing/outboxFixtures';
import { renderCapture, submitCaptureForm } from '../../../../dev/testing/renderCapture';

async function addPages({ photos }, uris) {
  photos.pickPhotos.mockResolvedValue(uris.map(uri => ({ uri })));
  await selectTab('Photo');
  await pressButton('Choose from library');
  await screen.findByText(`Page ${uris.length}`);
}

test('pages are submitted as reordered, without the removed one', async () => {
  const { navigationRef, services } = await renderCapture();
  await addPages(services, ['first', 'second', 'third']);

  await pressButton('Move page 3 up');
  await pressButton('Remove page 1');
  await submitCaptureForm(navigationRef);

  const [{ id, media }] = await readStoredItems(services);
  const contents = media.map(page => services.files.contents.get(`outbox/${id}/${page.fileName}`));
  expect(contents).toEqual(['third', 'second']);
});

test('a sixth page cannot be added', async () => {
  const { services } = await renderCapture();

  await addPages(services, ['1', '2', '3', '4', '5']);

  expect(screen.queryAllByRole('button', { name: /Take photo|Choose from library/ })).toHaveLength(
    0,
  );
});
