import { Screen } from '../../components/layout/Screen';

export default function AuditTrailScreen() {
  return <Screen title="AuditTrailScreen" />;
}
