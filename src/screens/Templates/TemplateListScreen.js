import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { QueryFallback } from '../../components/common/QueryFallback';
import { RowGroup } from '../../components/common/RowGroup';
import { ThemedText } from '../../components/common/ThemedText';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { DOCUMENT_TYPE_ICONS } from '../../constants/drafts';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useTemplates } from '../../hooks/useTemplates';

export default function TemplateListScreen({ navigation }) {
  const { t } = useTranslation('templates');
  const query = useTemplates();
  return (
    <Screen title={t('screens.Templates')}>
      <ScrollContent onRefresh={query.refetch}>
        <ThemedText variant="small" color="muted">
          {t('intro')}
        </ThemedText>
        {query.data ? (
          <RowGroup>
            {query.data.map(template => (
              <ListRow
                key={template.id}
                icon={DOCUMENT_TYPE_ICONS[template.docType]}
                title={t(`documentTypes.${template.docType}`)}
                description={t(template.letterheadKey ? 'summary.image' : 'summary.typeset', {
                  font: t(`fonts.${template.styleRules.font}`),
                })}
                onPress={() =>
                  navigation.navigate(ROUTE_NAMES.templateForm, { templateId: template.id })
                }
              />
            ))}
          </RowGroup>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </Screen>
  );
}
