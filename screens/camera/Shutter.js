import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Touchable } from '../../components/Touchable';
import { RADII } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';

export const SHUTTER_SIZE = 76;

export function Shutter({ label, icon, isBusy, ...touchableProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label ?? t('camera.shutter')}
      aria-busy={isBusy}
      style={[styles.ring, { borderColor: colors.onFill }]}
      {...touchableProps}
    >
      <View style={[styles.disc, { backgroundColor: colors.onFill }]}>
        {isBusy && <Spinner color="ink" />}
        {icon && !isBusy && <Icon name={icon} size={32} color="ink" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderRadius: RADII.pill,
    borderWidth: 4,
  },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
