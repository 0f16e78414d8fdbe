import { render, screen } from '@testing-library/react-native';
import { PdfViewer } from '../../services/PdfViewer';

jest.mock('react-native-pdf', () => ({ default: 'Pdf' }));

test('loads the local file without trusting every certificate', () => {
  render(<PdfViewer uri="file:///document/a.pdf" />);

  expect(screen.root.props).toMatchObject({
    source: { uri: 'file:///document/a.pdf' },
    trustAllCerts: false,
  });
});
