import { SentCopies } from '../../components/dispatches/SentCopies';
import { Column } from '../../components/layout/Flex';
import { CitationList } from './CitationList';
import { useDocument } from './document/DocumentContext';
import { DocumentPage } from './document/DocumentPage';
import { CrossBorderSwitch } from './fees/CrossBorderSwitch';
import { FilingCard } from './FilingCard';
import { SiblingDrafts } from './SiblingDrafts';
import { SourcePanel } from './source/SourcePanel';
import { StatusNotice } from './StatusNotice';

export function ReviewContent({ ref, hasContent, commands, sourceViewer }) {
  const { draft } = useDocument();
  return (
    <Column ref={ref} gap="lg">
      <StatusNotice draft={draft} commands={commands} />
      {hasContent && (
        <>
          <FilingCard commands={commands} />
          <DocumentPage />
          <CrossBorderSwitch />
          <CitationList />
        </>
      )}
      <SourcePanel viewer={sourceViewer} commands={commands} />
      <SiblingDrafts siblings={draft.siblings} />
      <SentCopies draft={draft} />
    </Column>
  );
}
