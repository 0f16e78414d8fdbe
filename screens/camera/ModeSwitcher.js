import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { MODE_IDS } from '../../constants/modes';
import { RADII, SIZES, SPACING } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';

export function ModeSwitcher({ mode, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const [selectedCenterX, setSelectedCenterX] = useState(0);
  const scrollViewRef = useRef(null);

  useEffect(() => {
    scrollViewRef.current.scrollTo({
      x: Math.max(0, selectedCenterX - windowWidth / 2),
      animated: false,
    });
  }, [selectedCenterX, windowWidth]);

  function handleSelectedLayout({ nativeEvent: { layout } }) {
    setSelectedCenterX(layout.x + layout.width / 2);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      <View role="radiogroup" aria-label={t('camera.tools')} style={styles.modes}>
        {MODE_IDS.map((modeId) => {
          const isSelected = modeId === mode;
          return (
            <Touchable
              key={modeId}
              role="radio"
              aria-checked={isSelected}
              onPress={() => !isSelected && onSelect(modeId)}
              onLayout={isSelected ? handleSelectedLayout : undefined}
              style={styles.target}
            >
              <View style={[styles.pill, isSelected && { backgroundColor: colors.text }]}>
                <AppText variant="section" color={isSelected ? 'background' : 'onFill'}>
                  {t(`modes.${modeId}.name`)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, alignSelf: 'stretch' },
  modes: { flexDirection: 'row', paddingHorizontal: SPACING.screen },
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center', borderRadius: RADII.pill },
  pill: {
    minHeight: SIZES.chip,
    justifyContent: 'center',
    paddingHorizontal: 15,
    borderRadius: RADII.pill,
  },
});
