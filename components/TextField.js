import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../constants/tokens';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../constants/typography';
import { useTheme } from '../contexts/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** `fill` is `control` inside a card or a dialog, and `card` on the screen's background. */
export function TextField({
  label,
  isLabelHidden,
  error,
  icon,
  trailing,
  fill = 'control',
  variant = 'body',
  onBlur,
  style,
  ...inputProps
}) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  const focusColor = isFocused ? colors.accent : colors.border;
  useAnnouncement(error);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="section" color="secondaryText">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors[fill], borderColor: error ? colors.errorText : focusColor },
        ]}
      >
        {icon && <Icon name={icon} size={18} color="secondaryText" style={styles.icon} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          style={[
            styles.input,
            icon && styles.inputAfterIcon,
            { fontFamily, fontSize, color: colors.text },
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(error) && (
        <AppText role="alert" aria-live="polite" variant="footnote" color="errorText">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.control, borderWidth: 1 },
  icon: { marginLeft: 14 },
  // The box's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget + 2,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  inputAfterIcon: { paddingLeft: SPACING.sm },
});
