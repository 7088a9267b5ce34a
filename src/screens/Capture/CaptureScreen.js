import { Screen } from '../../components/layout/Screen';

export default function CaptureScreen() {
  return <Screen title="CaptureScreen" />;
}
