import { render } from '@testing-library/react-native';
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
