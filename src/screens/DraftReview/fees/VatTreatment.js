import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/common/RowGroup';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { BodyField } from '../document/BodyField';
import { useBodyValue, useDocument } from '../document/DocumentContext';
import { DocumentText } from '../document/DocumentText';
import { updateBody } from '../editor/contentEdits';

export function VatTreatment() {
  const { t } = useTranslation('review');
  const { editor, isEditable } = useDocument();
  const isCrossBorder = useBodyValue('vatTreatment') === 'cross_border';
  const setCrossBorder = isOn =>
    editor.applyEdit(updateBody, { vatTreatment: isOn ? 'cross_border' : 'domestic' });

  return (
    <>
      {isEditable && (
        <RowGroup>
          <SwitchRow
            title={t('fees.crossBorder')}
            description={t('fees.crossBorderHint')}
            value={isCrossBorder}
            onChange={setCrossBorder}
          />
        </RowGroup>
      )}
      {isCrossBorder && (
        <>
          <BodyField name="customerVatNumber" prefix={t('prefixes.customerVatNumber')} />
          <DocumentText variant="small" color="muted">
            {t('fees.reverseCharge')}
          </DocumentText>
        </>
      )}
    </>
  );
}
