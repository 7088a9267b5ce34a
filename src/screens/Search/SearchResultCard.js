import { Highlight } from '../../components/common/Highlight';
import { DraftCard } from '../../components/drafts/DraftCard';

export function SearchResultCard({ result }) {
  const snippet = result.snippet.map(({ text, isMatch }, index) =>
    isMatch ? <Highlight key={index}>{text}</Highlight> : text,
  );
  return <DraftCard draft={result} excerpt={snippet} />;
}
