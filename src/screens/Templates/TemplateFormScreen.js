import { useTranslation } from 'react-i18next';
import { buildTemplatePreviewPath } from '../../api/templates';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useTemplates } from '../../hooks/useTemplates';
import { TemplateEditor } from './TemplateEditor';
import { TemplateSummary } from './TemplateSummary';

export default function TemplateFormScreen({ navigation, route }) {
  const { t } = useTranslation('templates');
  const { isOwner } = useWorkspace();
  const query = useTemplates();
  const template = query.data?.find(({ id }) => id === route.params.templateId);
  if (!template) {
    return (
      <Screen title={t('subtitle')}>
        <ScrollContent>
          <QueryFallback query={query} />
        </ScrollContent>
      </Screen>
    );
  }

  const typeLabel = t(`documentTypes.${template.docType}`);
  function openPreview() {
    navigation.navigate(ROUTE_NAMES.pdfPreview, {
      path: buildTemplatePreviewPath(template.id),
      fileName: t('previewFileName', { type: typeLabel }),
    });
  }

  const Content = isOwner ? TemplateEditor : TemplateSummary;
  return (
    <Content
      titles={{ title: typeLabel, subtitle: t('subtitle') }}
      template={template}
      onPreview={openPreview}
    />
  );
}
