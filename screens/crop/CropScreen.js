import { useLocalSearchParams } from 'expo-router';
import { MissingScanScreen } from '../../components/MissingScanScreen';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { useScan } from '../../hooks/useScan';
import { getEditablePages } from '../../utils/document/documentRecord';
import { DocumentEditor } from './DocumentEditor';

/** Dark in both appearances, so that the white page stands out. */
export function CropScreen() {
  const { scanId } = useLocalSearchParams();
  const scan = useScan(scanId);
  const hasPages = getEditablePages(scan).length > 0;

  return (
    <ThemeProvider scheme="dark">
      {hasPages ? <DocumentEditor key={scanId} scan={scan} /> : <MissingScanScreen />}
    </ThemeProvider>
  );
}
