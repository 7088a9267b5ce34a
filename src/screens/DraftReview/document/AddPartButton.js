import Paperclip from 'lucide-react-native/icons/paperclip';
import Plus from 'lucide-react-native/icons/plus';
import Stamp from 'lucide-react-native/icons/stamp';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { ModalCard } from '../../../components/common/ModalCard';
import { RowGroup } from '../../../components/common/RowGroup';
import { useServices } from '../../../context/ServicesContext';
import { createBlock, EMPTY_RECIPIENT, updateBody } from '../editor/contentEdits';
import { BLOCK_TYPES, listBlockTypes } from './blocks/blockTypes';
import { useDocument, useEditorState } from './DocumentContext';

const BODY_LISTS = [
  { name: 'markings', icon: Stamp, newEntry: '' },
  // A fee note has one addressee.
  { name: 'recipients', icon: UserPlus, newEntry: EMPTY_RECIPIENT, excludedType: 'fee_note' },
  { name: 'copyRecipients', icon: Users, newEntry: EMPTY_RECIPIENT },
  { name: 'enclosures', icon: Paperclip, newEntry: '', excludedType: 'email' },
];

export const AddButton = props => (
  <Button icon={Plus} variant="link" isCompact style={styles.button} {...props} />
);

/** Adds a block at the end, or an entry to one of the body's lists. */
export function AddPartButton() {
  const { t } = useTranslation('review');
  const { generateUuid } = useServices();
  const { editor } = useDocument();
  const documentType = useEditorState(state => state.base.type);
  const [isOpen, setIsOpen] = useState(false);

  function addBlock(type) {
    setIsOpen(false);
    editor.addItem('blocks', createBlock(generateUuid(), type));
  }

  function addEntry({ name, newEntry }) {
    const entries = editor.getValue().content.body[name];
    setIsOpen(false);
    editor.applyEdit(updateBody, { [name]: [...entries, newEntry] });
    editor.activateItem(`${name}.${entries.length}`);
  }

  return (
    <>
      <AddButton label={t('add.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalCard title={t('add.title')} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {listBlockTypes(documentType).map(type => (
              <ListRow
                key={type}
                icon={BLOCK_TYPES[type].icon}
                title={t(`blockTypes.${type}`)}
                trailing={null}
                onPress={() => addBlock(type)}
              />
            ))}
            {BODY_LISTS.filter(list => list.excludedType !== documentType).map(list => (
              <ListRow
                key={list.name}
                icon={list.icon}
                title={t(`add.${list.name}`)}
                trailing={null}
                onPress={() => addEntry(list)}
              />
            ))}
          </RowGroup>
        </ModalCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
