import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { ModalCard } from '../../../components/common/ModalCard';
import { ChoiceGroup } from '../../../components/forms/ChoiceGroup';
import { useServices } from '../../../context/ServicesContext';
import { createBlock } from '../editor/contentEdits';
import { BLOCK_TYPES, listBlockTypes } from './blocks/blockTypes';
import { useDocument, useEditorState } from './DocumentContext';
import { ItemToolbar } from './ItemToolbar';

const MAX_LEVEL = 2;

export function BlockToolbar({ block, index, onChange }) {
  const { t } = useTranslation('review');
  const { generateUuid } = useServices();
  const { editor } = useDocument();
  const documentType = useEditorState(state => state.base.type);
  const [isChoosingType, setIsChoosingType] = useState(false);
  const isNumbered = block.type === 'numbered_paragraph';

  function addBlockBelow() {
    const type = ['heading', 'summary'].includes(block.type) ? 'paragraph' : block.type;
    editor.addItem('blocks', createBlock(generateUuid(), type, block.level), index + 1);
  }

  function changeType(type) {
    setIsChoosingType(false);
    if (type !== block.type) {
      onChange({ type, level: 0 });
    }
  }

  return (
    <ItemToolbar listName="blocks" index={index} itemId={block.id} itemText={block.text}>
      <IconButton
        icon={BLOCK_TYPES[block.type].icon}
        label={t('item.changeStyle')}
        size="md"
        onPress={() => setIsChoosingType(true)}
      />
      {isNumbered && block.level > 0 && (
        <IconButton
          icon={ListIndentDecrease}
          label={t('item.outdent')}
          size="md"
          onPress={() => onChange({ level: block.level - 1 })}
        />
      )}
      {isNumbered && block.level < MAX_LEVEL && (
        <IconButton
          icon={ListIndentIncrease}
          label={t('item.indent')}
          size="md"
          onPress={() => onChange({ level: block.level + 1 })}
        />
      )}
      <IconButton
        icon={Plus}
        label={t('item.addBelow')}
        size="md"
        color="accent"
        onPress={addBlockBelow}
      />
      {isChoosingType && (
        <ModalCard title={t('item.changeStyle')} onClose={() => setIsChoosingType(false)}>
          <ChoiceGroup
            options={listBlockTypes(documentType).map(type => ({
              value: type,
              label: t(`blockTypes.${type}`),
              icon: BLOCK_TYPES[type].icon,
            }))}
            value={block.type}
            onChange={changeType}
          />
        </ModalCard>
      )}
    </ItemToolbar>
  );
}
