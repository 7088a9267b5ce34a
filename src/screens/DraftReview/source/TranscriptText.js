import { Highlight } from '../../../components/common/Highlight';
import { Inset } from '../../../components/common/Inset';
import { ThemedText } from '../../../components/common/ThemedText';

/** `parts` is `[text]`, or the text before, inside and after a highlight. */
export function TranscriptText({ parts: [before, inside, after] }) {
  return (
    <Inset>
      <ThemedText selectable>
        {before}
        {inside ? <Highlight>{inside}</Highlight> : null}
        {after}
      </ThemedText>
    </Inset>
  );
}
