import { Screen } from '../../components/layout/Screen';

export default function TemplateFormScreen() {
  return <Screen title="TemplateFormScreen" />;
}
