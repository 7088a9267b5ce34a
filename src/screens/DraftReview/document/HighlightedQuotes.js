import { Highlight } from '../../../components/common/Highlight';

/** `text` with the first occurrence of each of `quotes` marked. */
export function HighlightedQuotes({ text, quotes }) {
  const quote = quotes.find(candidate => candidate && text.includes(candidate));
  if (!quote) {
    return text;
  }
  const start = text.indexOf(quote);
  const otherQuotes = quotes.filter(candidate => candidate !== quote);
  return (
    <>
      <HighlightedQuotes text={text.slice(0, start)} quotes={otherQuotes} />
      <Highlight>{quote}</Highlight>
      <HighlightedQuotes text={text.slice(start + quote.length)} quotes={otherQuotes} />
    </>
  );
}
