import Pdf from 'react-native-pdf';

export function PdfView({ uri, style, onError }) {
  // The library's default turns TLS verification off.
  return <Pdf source={{ uri }} trustAllCerts={false} style={style} onError={onError} />;
}
