import { Screen } from '../../components/layout/Screen';

export default function ArchiveScreen() {
  return <Screen title="ArchiveScreen" />;
}
