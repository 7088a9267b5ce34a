import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../../components/common/Touchable';
import { useServices } from '../../../context/ServicesContext';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { AddButton } from '../document/AddPartButton';
import { Divider } from '../document/Divider';
import {
  useDocument,
  useEditorState,
  useIsActiveItem,
  useItemFlags,
} from '../document/DocumentContext';
import { FlagNotes } from '../document/FlagNotes';
import { SourcedRow } from '../document/SourcedRow';
import { createFeeLine } from '../editor/contentEdits';
import { FeeLineForm } from './FeeLineForm';
import { FeeLineSummary } from './FeeLineSummary';
import { FeeTotals } from './FeeTotals';
import { ReverseChargeNotice } from './ReverseChargeNotice';

function FeeLineRow({ line, index }) {
  const { t } = useTranslation('review');
  const { editor, isEditable } = useDocument();
  const isActive = useIsActiveItem(line.id);
  const flags = useItemFlags(line.id);
  const summary = <FeeLineSummary line={line} quotes={flags.map(flag => flag.quote)} />;

  return (
    <View>
      <SourcedRow span={line.sourceSpan} itemLabel={t('fees.line', { number: index + 1 })}>
        {isEditable ? (
          <Touchable
            aria-expanded={isActive}
            accessibilityHint={t('editHint')}
            onPress={() => editor.activateItem(isActive ? null : line.id)}
          >
            {summary}
          </Touchable>
        ) : (
          summary
        )}
      </SourcedRow>
      <FlagNotes flags={flags} />
      {isActive && <FeeLineForm line={line} index={index} />}
      <Divider />
    </View>
  );
}

const MemoizedFeeLineRow = memo(FeeLineRow);

export function FeeTable() {
  const { t } = useTranslation('review');
  const { generateUuid } = useServices();
  const { workspace } = useWorkspace();
  const { draft, editor, isEditable } = useDocument();
  const feeLines = useEditorState(state => state.content.feeLines);
  const addLine = () =>
    editor.addItem('feeLines', createFeeLine(generateUuid(), workspace.defaultHourlyRate));

  return (
    <View>
      <Divider />
      {feeLines.map((line, index) => (
        <MemoizedFeeLineRow key={line.id} line={line} index={index} />
      ))}
      {isEditable && <AddButton label={t('fees.addLine')} onPress={addLine} />}
      <SourcedRow>
        <FeeTotals />
      </SourcedRow>
      {draft.printedFacts.practice.isVatRegistered && <ReverseChargeNotice />}
    </View>
  );
}
