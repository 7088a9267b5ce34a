import { Text } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';

/** Marks words inside a text. */
export function Highlight({ children }) {
  return (
    <Text testID="highlight" style={useStyles().highlight}>
      {children}
    </Text>
  );
}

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

const useStyles = createStyleHook(colors => ({
  highlight: { color: colors.text, backgroundColor: `${colors.warningBorder}55` },
}));
