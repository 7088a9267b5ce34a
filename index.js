import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { registerBackgroundTasks } from './src/services/device/notifications';

const services = createDeviceServices();

registerBackgroundTasks();
registerRootComponent(() => <App services={services} />);
