import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/common/RowGroup';
import { DateField } from '../../../components/forms/DateField';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { TextField } from '../../../components/forms/TextField';
import { Column, Row } from '../../../components/layout/Flex';
import { CURRENCY_SYMBOLS } from '../../../utils/money';
import { useDocument, useEditorState } from '../document/DocumentContext';
import { InlineForm } from '../document/InlineForm';
import { ItemToolbar } from '../document/ItemToolbar';
import { updateItem } from '../editor/contentEdits';
import { FIGURE_NAMES, findFigureError } from '../editor/feeArithmetic';
import { useVatRatePct } from './useFeeTotals';

/** The error waits for a blur or a refused save, because "0." on the way to "0.5" is no mistake. */
function FigureField({ line, name, onChange }) {
  const { t } = useTranslation('review');
  const { currency } = useDocument().draft;
  const wasSaveRefused = useEditorState(state => state.hasInvalidFigures);
  const [hasBlurred, setHasBlurred] = useState(false);
  const error = (hasBlurred || wasSaveRefused) && findFigureError(line, name);
  return (
    <Column fill>
      <TextField
        label={t(`fees.${name}`, { symbol: CURRENCY_SYMBOLS[currency] })}
        value={line[name] ?? ''}
        inputMode="decimal"
        selectTextOnFocus
        errorMessage={error && t(`fees.errors.${error}`, { context: name })}
        onChangeText={text => onChange({ [name]: text })}
        onBlur={() => setHasBlurred(true)}
      />
    </Column>
  );
}

export function FeeLineForm({ line, index }) {
  const { t } = useTranslation('review');
  const { editor } = useDocument();
  const chargesVat = useVatRatePct() > 0;
  const changeLine = fields => editor.applyEdit(updateItem, 'feeLines', line.id, fields);
  const getFieldProps = name => ({
    label: t(`fees.${name}`),
    value: line[name],
    onChangeText: text => changeLine({ [name]: text }),
  });

  return (
    <InlineForm
      actions={
        <ItemToolbar
          listName="feeLines"
          index={index}
          itemId={line.id}
          itemText={line.description}
        />
      }
    >
      <TextField {...getFieldProps('description')} />
      <SegmentedControl
        options={Object.keys(FIGURE_NAMES).map(kind => ({
          value: kind,
          label: t(`fees.kinds.${kind}`),
        }))}
        value={line.kind}
        onChange={kind => changeLine({ kind })}
      />
      <Row align="flex-start">
        {FIGURE_NAMES[line.kind].map(name => (
          <FigureField key={name} line={line} name={name} onChange={changeLine} />
        ))}
      </Row>
      {chargesVat && (
        <RowGroup>
          <SwitchRow
            title={t('fees.vatApplies')}
            value={line.vatApplies}
            onChange={vatApplies => changeLine({ vatApplies })}
          />
        </RowGroup>
      )}
      <DateField
        label={t('fees.workDate')}
        value={line.workDate}
        isOptional
        onChange={workDate => changeLine({ workDate })}
      />
      <Row align="flex-start">
        <Column fill>
          <TextField
            placeholder={t('fees.defaultPayee')}
            autoCapitalize="words"
            {...getFieldProps('payee')}
          />
        </Column>
        <Column fill>
          <TextField
            autoCapitalize="characters"
            autoCorrect={false}
            {...getFieldProps('reference')}
          />
        </Column>
      </Row>
    </InlineForm>
  );
}
