import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { LetterheadSection } from './LetterheadSection';
import { buildFileNameExample, formatDateExample, hasSalutation } from './templateExamples';

/** A template as a clerk or a viewer sees it. */
export function TemplateSummary({ titles, template, onPreview }) {
  const { t } = useTranslation('templates');
  const { font, dateFormat, salutation } = template.styleRules;
  return (
    <Screen {...titles} footer={<Button label={t('preview')} icon={Eye} onPress={onPreview} />}>
      <ScrollContent>
        <Banner message={t('readOnly')} />
        <LetterheadSection template={template} />
        <RowGroup label={t('style.title')}>
          <ListRow title={t('style.font')} description={t(`fonts.${font}`)} />
          <ListRow title={t('style.dateFormat')} description={formatDateExample(dateFormat)} />
          {hasSalutation(template) && (
            <ListRow
              title={t('style.salutation')}
              description={salutation || t('style.defaultSalutation')}
            />
          )}
          <ListRow
            title={t('style.footer')}
            description={template.footerText || t('style.noFooter')}
          />
          <ListRow
            title={t('fileName.title')}
            description={buildFileNameExample(
              template.fileNamePattern,
              t(`documentTypes.${template.docType}`),
            )}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
