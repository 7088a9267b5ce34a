import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/common/RowGroup';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { useBodyValue, useDocument } from '../document/DocumentContext';
import { updateBody } from '../editor/contentEdits';

/** Renders nothing unless the draft is an editable fee note of counsel who is registered for VAT. */
export function CrossBorderSwitch() {
  const { t } = useTranslation('review');
  const { draft, editor, isEditable } = useDocument();
  const vatTreatment = useBodyValue('vatTreatment');
  if (!isEditable || draft.type !== 'fee_note' || !draft.printedFacts.practice.isVatRegistered) {
    return null;
  }
  const setCrossBorder = isCrossBorder =>
    editor.applyEdit(updateBody, { vatTreatment: isCrossBorder ? 'cross_border' : 'domestic' });
  return (
    <RowGroup>
      <SwitchRow
        icon={Globe}
        title={t('fees.crossBorder')}
        description={t('fees.crossBorderHint')}
        value={vatTreatment === 'cross_border'}
        onChange={setCrossBorder}
      />
    </RowGroup>
  );
}
