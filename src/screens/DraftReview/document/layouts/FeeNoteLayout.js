import { useTranslation } from 'react-i18next';
import { FeeTable } from '../../fees/FeeTable';
import { BlockList } from '../BlockList';
import { BodyField } from '../BodyField';
import { DetailTable } from '../DetailTable';
import { usePrintedFacts } from '../DocumentContext';
import { DocumentText } from '../DocumentText';
import { Letterhead } from '../Letterhead';
import { RecipientList } from '../RecipientList';
import { Signature } from '../Signature';
import { DistinctSubject } from './DistinctSubject';
import { useDetails } from './useDetails';

export function FeeNoteLayout() {
  const { t } = useTranslation('review');
  const { practice } = usePrintedFacts();
  return (
    <>
      <Letterhead />
      <BodyField name="title" variant="title" defaultText={t('printedTitles.fee_note')} />
      <BodyField name="markings" variant="strong" />
      <RecipientList name="recipients" isRequired />
      <DetailTable
        details={useDetails([
          'number',
          'replaces',
          'date',
          'matter',
          'ourReference',
          'yourReference',
          'vatNumber',
        ])}
      />
      <DistinctSubject />
      <FeeTable />
      <BlockList />
      <DetailTable details={useDetails(['payment'])} />
      <DocumentText variant="small" color="muted">
        {practice.isVatRegistered && practice.feeNoteLegend}
      </DocumentText>
      <Signature />
    </>
  );
}
