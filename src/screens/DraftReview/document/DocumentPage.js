import { StyleSheet } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/layout/Flex';
import { useEditorState, usePrintedFacts } from './DocumentContext';
import { DocumentText } from './DocumentText';
import { FlagNotes } from './FlagNotes';
import { BriefLayout } from './layouts/BriefLayout';
import { EmailLayout } from './layouts/EmailLayout';
import { FeeNoteLayout } from './layouts/FeeNoteLayout';
import { LetterLayout } from './layouts/LetterLayout';
import { NoteLayout } from './layouts/NoteLayout';
import { Divider } from './Divider';

const LAYOUTS = {
  fee_note: FeeNoteLayout,
  attendance_note: NoteLayout,
  letter: LetterLayout,
  brief: BriefLayout,
  email: EmailLayout,
  note: NoteLayout,
};

/** The flags that belong to no block or fee line. */
function GeneralFlags() {
  const { body, feeLines, reviewFlags } = useEditorState(state => state.content);
  const itemIds = new Set([...body.blocks, ...feeLines].map(item => item.id));
  return <FlagNotes flags={reviewFlags.filter(flag => !itemIds.has(flag.targetId))} />;
}

/** The draft, set like its printed page. It must be inside a DocumentProvider. */
export function DocumentPage() {
  const { footerText } = usePrintedFacts();
  const Layout = LAYOUTS[useEditorState(state => state.base.type)];
  return (
    <Card style={styles.page}>
      <GeneralFlags />
      <Layout />
      {footerText ? (
        <Column gap="sm">
          <Divider />
          <DocumentText variant="small" color="muted" align="center">
            {footerText}
          </DocumentText>
        </Column>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ page: { gap: 0 } });
