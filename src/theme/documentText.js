// The type of a draft under review, which is set like the printed page.
import { Platform } from 'react-native';

// The nearest system font to each template font.
export const DOCUMENT_FONTS = {
  times_new_roman: Platform.select({ ios: 'Times New Roman', default: 'serif' }),
  garamond: Platform.select({ ios: 'Baskerville', default: 'serif' }),
  arial: Platform.select({ ios: 'Arial', default: 'sans-serif' }),
  calibri: Platform.select({ ios: 'System', default: 'sans-serif' }),
};

export const DOCUMENT_TEXT_VARIANTS = {
  letterhead: { fontSize: 23, lineHeight: 30, textAlign: 'center' },
  title: { fontSize: 21, lineHeight: 28, fontWeight: '700' },
  centered: { fontSize: 16, lineHeight: 24, fontWeight: '700', textAlign: 'center' },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24 },
  small: { fontSize: 14, lineHeight: 20 },
};
