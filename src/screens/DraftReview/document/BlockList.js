import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme/tokens';
import { updateItem } from '../editor/contentEdits';
import { numberBlocks } from '../editor/numberBlocks';
import { AddPartButton } from './AddPartButton';
import { BLOCK_TYPES } from './blocks/blockTypes';
import { BlockToolbar } from './BlockToolbar';
import { useBodyValue, useDocument, useIsActiveItem, useItemFlags } from './DocumentContext';
import { DocumentText } from './DocumentText';
import { FlagNotes } from './FlagNotes';
import { SourcedRow } from './SourcedRow';

// More than fills a screen. The remaining blocks render after the first paint.
const INITIAL_BLOCK_COUNT = 20;

function BlockRow({ block, index, marker, previousType }) {
  const { t } = useTranslation('review');
  const { editor } = useDocument();
  const isActive = useIsActiveItem(block.id);
  const flags = useItemFlags(block.id);
  const { Component, hasDefaultHeading } = BLOCK_TYPES[block.type];
  const label = `${t(`blockTypes.${block.type}`)} ${index + 1}`;
  const changeBlock = fields => editor.applyEdit(updateItem, 'blocks', block.id, fields);

  return (
    <View>
      {hasDefaultHeading && ![block.type, 'heading'].includes(previousType) && (
        <DocumentText variant="strong" style={styles.defaultHeading}>
          {t(`defaultHeadings.${block.type}`)}
        </DocumentText>
      )}
      <SourcedRow span={block.sourceSpan} itemLabel={label}>
        <Component
          block={block}
          label={label}
          quotes={flags.map(flag => flag.quote)}
          autoFocus={isActive && !block.text}
          onChange={changeBlock}
          onFocus={() => editor.activateItem(block.id)}
          {...(marker && { marker })}
        />
      </SourcedRow>
      {isActive && <BlockToolbar block={block} index={index} onChange={changeBlock} />}
      <FlagNotes flags={flags} />
    </View>
  );
}

const MemoizedBlockRow = memo(BlockRow);

export function BlockList() {
  const { isEditable } = useDocument();
  const blocks = useBodyValue('blocks');
  const blockCount = useDeferredValue(Infinity, INITIAL_BLOCK_COUNT);
  const markers = numberBlocks(blocks);
  return (
    <View>
      {blocks.slice(0, blockCount).map((block, index) => (
        <MemoizedBlockRow
          key={block.id}
          block={block}
          index={index}
          marker={markers[index]}
          previousType={blocks[index - 1]?.type}
        />
      ))}
      {isEditable && <AddPartButton />}
    </View>
  );
}

const styles = StyleSheet.create({ defaultHeading: { marginTop: SPACING.md } });
