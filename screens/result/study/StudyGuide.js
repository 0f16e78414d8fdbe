import { useMemo } from 'react';
import { Text } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { AppText } from '../../../components/AppText';
import { useTheme } from '../../../contexts/ThemeContext';
import { createGuideParser } from '../../../utils/text/createGuideParser';
import { createGuideStyles } from './createGuideStyles';

const parser = createGuideParser();

function renderLinkText(node, children) {
  return <Text key={node.key}>{children}</Text>;
}

// Model output never supplies a URL: images are dropped, and a link is reduced to its text.
const RENDER_RULES = {
  image: () => null,
  link: renderLinkText,
  blocklink: renderLinkText,
  textgroup: (node, children, ancestors) => (
    <AppText
      key={node.key}
      selectable
      role={ancestors[0].type.startsWith('heading') ? 'heading' : undefined}
    >
      {children}
    </AppText>
  ),
};

export function StudyGuide({ markdown }) {
  const { colors } = useTheme();
  const styles = useMemo(() => createGuideStyles(colors), [colors]);
  return (
    <Markdown markdownit={parser} rules={RENDER_RULES} style={styles} mergeStyle={false}>
      {markdown}
    </Markdown>
  );
}
