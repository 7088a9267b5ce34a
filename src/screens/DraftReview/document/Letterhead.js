import { StyleSheet } from 'react-native';
import { LetterheadImage } from '../../../components/common/LetterheadImage';
import { Column } from '../../../components/layout/Flex';
import { useTemplates } from '../../../hooks/useTemplates';
import { SPACING } from '../../../theme/tokens';
import { Divider } from './Divider';
import { useEditorState, usePrintedFacts } from './DocumentContext';
import { DocumentText } from './DocumentText';

export function Letterhead() {
  const { counselName, practice } = usePrintedFacts();
  const type = useEditorState(state => state.base.type);
  const template = useTemplates().data?.find(({ docType }) => docType === type);

  return (
    <Column style={styles.letterhead}>
      {template?.letterheadUrl ? (
        <LetterheadImage template={template} />
      ) : (
        <Column gap="xxs">
          <DocumentText variant="letterhead">{counselName}</DocumentText>
          <DocumentText variant="small" color="muted" align="center">
            {practice.address.replaceAll('\n', ', ') || practice.chambersName}
          </DocumentText>
        </Column>
      )}
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({ letterhead: { marginBottom: SPACING.xs } });
