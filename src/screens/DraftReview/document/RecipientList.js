import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/common/Touchable';
import { EMPTY_RECIPIENT, updateBody } from '../editor/contentEdits';
import { useBodyValue, useDocument, useEditorState, useIsActiveItem } from './DocumentContext';
import { DocumentText } from './DocumentText';
import { LINE_PADDING } from './EditableText';
import { PrefixedRow } from './PrefixedRow';
import { RecipientForm } from './RecipientForm';

function formatRecipient({ name, firm, address, email }, isEmail) {
  const lines = new Set(isEmail ? [name, email] : [name, firm, address]);
  return [...lines].filter(Boolean).join('\n') || email;
}

function Recipient({ itemId, prefix, recipient, ...formProps }) {
  const { t } = useTranslation('review');
  const { editor, isEditable } = useDocument();
  const isEmail = useEditorState(state => state.base.type === 'email');
  const isActive = useIsActiveItem(itemId);
  const text = formatRecipient(recipient, isEmail);

  if (isActive) {
    return <RecipientForm itemId={itemId} recipient={recipient} isEmail={isEmail} {...formProps} />;
  }
  if (!text && !isEditable) {
    return null;
  }
  const lines = (
    <DocumentText color={text ? 'text' : 'accent'} style={styles.lines}>
      {text || t('recipient.add')}
    </DocumentText>
  );
  const row = prefix ? (
    <PrefixedRow prefix={prefix} color="muted">
      {lines}
    </PrefixedRow>
  ) : (
    lines
  );
  return isEditable ? (
    <Touchable accessibilityHint={t('editHint')} onPress={() => editor.activateItem(itemId)}>
      {row}
    </Touchable>
  ) : (
    row
  );
}

/** Edits the body's list `name`. With `isRequired`, an empty list invites a first entry. */
export function RecipientList({ name, prefix, isRequired }) {
  const { draft, editor } = useDocument();
  const value = useBodyValue(name);
  // A fee note that is saved with no recipient is addressed to the instructing solicitor.
  const defaultRecipient =
    draft.body.recipients.length === 0 ? draft.printedFacts.addressee : EMPTY_RECIPIENT;
  const recipients = value.length === 0 && isRequired ? [defaultRecipient] : value;

  function replaceRecipient(index, replacements) {
    editor.applyEdit(updateBody, {
      [name]: [...recipients.slice(0, index), ...replacements, ...recipients.slice(index + 1)],
    });
  }

  function removeRecipient(index) {
    replaceRecipient(index, []);
    editor.activateItem(null);
  }

  return (
    <View>
      {recipients.map((recipient, index) => (
        <Recipient
          key={index}
          itemId={`${name}.${index}`}
          prefix={prefix}
          recipient={recipient}
          onChange={changed => replaceRecipient(index, [changed])}
          onRemove={() => removeRecipient(index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { paddingVertical: LINE_PADDING } });
