import { Image, StyleSheet } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../contexts/ThemeContext';
import { getPaperSize } from '../utils/document/pageSize';

/** The image at `path` as a sheet of paper, in the shape of `page` and as large as `maxSize` allows. */
export function PageImage({ page, path, maxSize, ...imageProps }) {
  const { files } = useServices();
  const { colors } = useTheme();
  const { widthPt, heightPt } = getPaperSize(page);
  const scale = Math.min(maxSize.width / widthPt, maxSize.height / heightPt);
  const sheetStyle = {
    width: widthPt * scale,
    height: heightPt * scale,
    backgroundColor: colors.paper,
    borderColor: colors.border,
  };

  return (
    <Image
      source={{ uri: files.getFileUri(path) }}
      style={[styles.sheet, sheetStyle]}
      {...imageProps}
    />
  );
}

const styles = StyleSheet.create({
  sheet: { borderRadius: 6, borderWidth: 1 },
});
