import { Screen } from '../../components/layout/Screen';

export default function SearchScreen() {
  return <Screen title="SearchScreen" />;
}
