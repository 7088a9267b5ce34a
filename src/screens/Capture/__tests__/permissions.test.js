import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getButton, pressButton, selectTab } from '../../../../dev/testing/formActions';
import { renderCapture } from '../../../../dev/testing/renderCapture';

test('a refused microphone offers Open settings', async () => {
  const { services } = await renderCapture({ isGranted: false });

  await pressButton('Open settings');

  expect(services.permissions.openSettings).toHaveBeenCalled();
});

test('the permission is checked again on return from the settings', async () => {
  const { services } = await renderCapture({ isGranted: false });
  await screen.findByText('Microphone access is off');
  act(() => focusManager.setFocused(false));
  services.permissions.checkPermission.mockResolvedValue(true);

  act(() => focusManager.setFocused(true));

  expect(await screen.findByRole('button', { name: 'Record' })).toBeOnTheScreen();
});

test('a refused camera leaves the photo library available', async () => {
  const { services } = await renderCapture({ isGranted: false });
  await selectTab('Photo');

  await pressButton('Take photo');

  await screen.findByText('Camera access is off');
  await waitFor(() => expect(getButton('Choose from library')).toBeEnabled());
  expect(services.photos.takePhoto).not.toHaveBeenCalled();
});
