import { useTranslation } from 'react-i18next';
import { BlockList } from '../BlockList';
import { BodyField } from '../BodyField';
import { DetailTable } from '../DetailTable';
import { useBodyValue, useEditorState } from '../DocumentContext';
import { Letterhead } from '../Letterhead';
import { RecipientList } from '../RecipientList';
import { Divider } from '../Divider';
import { Signature } from '../Signature';
import { DistinctSubject } from './DistinctSubject';
import { useDetails } from './useDetails';

/** A dictated particular replaces the matter's particular that has the same label. */
function NoteDetails() {
  const details = useDetails(['matter', 'client', 'court', 'recordNumber', 'ourReference', 'date']);
  const dictatedLabels = useBodyValue('blocks')
    .filter(block => block.type === 'detail')
    .map(block => block.label);
  const remainingDetails = Object.entries(details).filter(
    ([label]) => !dictatedLabels.includes(label),
  );
  return <DetailTable details={Object.fromEntries(remainingDetails)} />;
}

/** A note or an attendance note. */
export function NoteLayout() {
  const { t } = useTranslation('review');
  const type = useEditorState(state => state.base.type);
  return (
    <>
      <Letterhead />
      <BodyField name="title" variant="title" defaultText={t(`printedTitles.${type}`)} />
      <BodyField name="markings" variant="strong" />
      <NoteDetails />
      <RecipientList name="recipients" prefix={t('prefixes.for')} />
      <Divider />
      <DistinctSubject />
      <BlockList />
      <Signature />
    </>
  );
}
