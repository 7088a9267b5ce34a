import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';

export function PdfView({ uri, style, onError }) {
  // On iOS the library decodes the path twice, and a bare "%" in the second pass crashes the app.
  const source = { uri: Platform.OS === 'ios' ? uri.replaceAll('%', '%25') : uri };
  // The library's default turns TLS verification off.
  return <Pdf source={source} trustAllCerts={false} style={style} onError={onError} />;
}
