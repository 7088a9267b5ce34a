import { AppProviders } from './context/AppProviders';
import { NavigationRoot } from './navigation/NavigationRoot';

/** @param {{ services: import('./services/contracts').Services }} props */
export function App({ services }) {
  return (
    <AppProviders services={services}>
      <NavigationRoot />
    </AppProviders>
  );
}
