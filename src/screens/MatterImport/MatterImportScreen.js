import { Screen } from '../../components/layout/Screen';

export default function MatterImportScreen() {
  return <Screen title="MatterImportScreen" />;
}
