import { ThemedText } from '../../../components/common/ThemedText';
import { DOCUMENT_FONTS, DOCUMENT_TEXT_VARIANTS } from '../../../theme/documentText';
import { usePrintedFacts } from './DocumentContext';

/** `variant` is a key of DOCUMENT_TEXT_VARIANTS. */
export function useDocumentTextStyle(variant = 'body') {
  const { font } = usePrintedFacts().styleRules;
  return { ...DOCUMENT_TEXT_VARIANTS[variant], fontFamily: DOCUMENT_FONTS[font] };
}

/** Text in the template's font. Renders nothing when it is empty. */
export function DocumentText({ variant, style, ...props }) {
  const textStyle = useDocumentTextStyle(variant);
  return props.children ? <ThemedText style={[textStyle, style]} {...props} /> : null;
}
