import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import { PdfView } from '../PdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

test('the viewer opens the local file with certificate checks on', () => {
  render(<PdfView uri="file:///cache/letter.pdf" />);

  expect(Pdf.mock.lastCall[0]).toMatchObject({
    source: { uri: 'file:///cache/letter.pdf' },
    trustAllCerts: false,
  });
});

test.each([
  ['android', uri => decodeURIComponent(uri)],
  ['ios', uri => decodeURIComponent(decodeURIComponent(uri))],
])("on %s a percent sign in the name survives the library's decoding", (platform, decodeUri) => {
  jest.replaceProperty(Platform, 'OS', platform);

  render(<PdfView uri={`file:///cache/${encodeURIComponent('Ó Dúill 50% share.pdf')}`} />);

  expect(decodeUri(Pdf.mock.lastCall[0].source.uri)).toBe('file:///cache/Ó Dúill 50% share.pdf');
});
