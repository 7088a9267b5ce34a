import { Screen } from '../../components/layout/Screen';

export default function TemplateListScreen() {
  return <Screen title="TemplateListScreen" />;
}
