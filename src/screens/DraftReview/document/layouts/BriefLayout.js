import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../../components/layout/Flex';
import { SPACING } from '../../../../theme/tokens';
import { BlockList } from '../BlockList';
import { BodyField } from '../BodyField';
import { DetailTable } from '../DetailTable';
import { usePrintedFacts } from '../DocumentContext';
import { DocumentText } from '../DocumentText';
import { Letterhead } from '../Letterhead';
import { RecipientList } from '../RecipientList';
import { Divider } from '../Divider';
import { Signature } from '../Signature';
import { DistinctSubject } from './DistinctSubject';
import { useDetails } from './useDetails';

function TitleOfProceedings({ matter }) {
  return (
    <Column gap="sm" style={styles.proceedings}>
      <DocumentText variant="centered">{matter.court.toUpperCase()}</DocumentText>
      <DocumentText variant="small" align="right">
        {matter.recordNumber}
      </DocumentText>
      <DocumentText variant="centered">{matter.title}</DocumentText>
      <Divider />
    </Column>
  );
}

export function BriefLayout() {
  const { t } = useTranslation('review');
  const { matter } = usePrintedFacts();
  return (
    <>
      <Letterhead />
      <BodyField name="markings" variant="strong" />
      {matter.title ? <TitleOfProceedings matter={matter} /> : null}
      <BodyField name="title" variant="centered" defaultText={t('printedTitles.brief')} />
      <Divider />
      <DistinctSubject />
      <BlockList />
      <Signature />
      <RecipientList name="recipients" prefix={t('prefixes.for')} />
      <DetailTable details={useDetails(['date', 'ourReference'])} />
    </>
  );
}

const styles = StyleSheet.create({ proceedings: { paddingTop: SPACING.sm } });
