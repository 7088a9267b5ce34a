import { ThemedText } from '../../../components/common/ThemedText';
import { createStyleHook } from '../../../hooks/createStyleHook';
import { RADII, SPACING } from '../../../theme/tokens';
import { Highlight } from '../Highlight';

/** `parts` is `[text]`, or the text before, inside and after a highlight. */
export function TranscriptText({ parts: [before, inside, after] }) {
  return (
    <ThemedText selectable style={useStyles().text}>
      {before}
      {inside ? <Highlight>{inside}</Highlight> : null}
      {after}
    </ThemedText>
  );
}

const useStyles = createStyleHook(colors => ({
  text: { padding: SPACING.md, borderRadius: RADII.tile, backgroundColor: colors.inset },
}));
