import { Screen } from '../../components/layout/Screen';

export default function DataExportScreen() {
  return <Screen title="DataExportScreen" />;
}
