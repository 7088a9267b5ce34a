import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { registerBackgroundTasks } from './src/services/device/notifications';

const services = createDeviceServices();

// Previews and shared files would otherwise stay until sign-out, even for a deleted draft.
services.fileTransfer.deleteDownloads();
registerBackgroundTasks();
registerRootComponent(() => <App services={services} />);
