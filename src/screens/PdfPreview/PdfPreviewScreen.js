import { Screen } from '../../components/layout/Screen';

export default function PdfPreviewScreen() {
  return <Screen title="PdfPreviewScreen" />;
}
