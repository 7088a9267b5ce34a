// The entry point of the browser preview, which exists for tests and screenshots.
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { createPreviewServices } from './preview/createPreviewServices';

const services = createPreviewServices();

registerRootComponent(() => <App services={services} />);
