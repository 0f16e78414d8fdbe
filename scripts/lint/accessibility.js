function requireProp(elementNames, propNames) {
  const element = `JSXOpeningElement[name.name=/^(${elementNames.join('|')})$/]`;
  const prop = `JSXAttribute[name.name=/^(${propNames.join('|')})$/]`;
  return {
    selector: `${element}:not(:has(${prop})):not(:has(JSXSpreadAttribute))`,
    message: `A screen reader needs ${propNames.join(' or ')} here.`,
  };
}

/** `no-restricted-syntax` entries. eslint-plugin-react-native-a11y stops at ESLint 8. */
export const ACCESSIBILITY_RESTRICTIONS = [
  requireProp(
    ['Button', 'CameraButton', 'Chip', 'IconButton', 'ProgressBar', 'TextField'],
    ['label'],
  ),
  requireProp(['Image', 'Switch', 'TextInput'], ['aria-label', 'aria-hidden']),
  requireProp(['Pressable'], ['role', 'aria-hidden']),
  {
    selector: 'JSXOpeningElement[name.name=/^Touchable(Opacity|Highlight|WithoutFeedback)$/]',
    message: 'Use components/Touchable, which has a role and press feedback.',
  },
];
