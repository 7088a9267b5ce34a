import { View } from 'react-native';

const FRAME_STYLE = { flex: 1, border: 0 };

export function PdfView({ uri, style }) {
  return (
    <View testID="pdf-view" style={style}>
      <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={FRAME_STYLE} />
    </View>
  );
}
