import { ThemedText } from '../../components/common/ThemedText';
import { DraftCard } from '../../components/drafts/DraftCard';
import { createStyleHook } from '../../hooks/createStyleHook';

export function SearchResultCard({ result }) {
  const styles = useStyles();
  const snippet = result.snippet.map(({ text, isMatch }, index) =>
    isMatch ? (
      <ThemedText key={index} variant="label" style={styles.match}>
        {text}
      </ThemedText>
    ) : (
      text
    ),
  );
  return <DraftCard draft={result} excerpt={snippet} />;
}

const useStyles = createStyleHook(colors => ({ match: { backgroundColor: colors.warningFill } }));
