import { waitFor } from '@testing-library/react-native';
import CaptureScreen from '../../src/screens/Capture/CaptureScreen';
import { pressButton } from './formActions';
import { createServicesWithItems } from './outboxFixtures';
import { renderScreen } from './renderScreen';

/** The phone is offline, so that submitted items stay in the outbox. */
export async function renderCapture({ items = [], isGranted = true, ...options } = {}) {
  const services = await createServicesWithItems(...items);
  services.network.setOnline(false);
  services.permissions.checkPermission.mockResolvedValue(isGranted);
  services.permissions.requestPermission.mockResolvedValue(isGranted);
  return renderScreen(CaptureScreen, { services, ...options });
}

export async function submitCaptureForm(navigationRef) {
  await pressButton('Submit');
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Drawer'));
}
