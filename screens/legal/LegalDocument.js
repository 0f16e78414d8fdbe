import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Title } from '../../components/Title';
import { SPACING } from '../../constants/tokens';

/** Shows the strings under `legal.<name>`. Each of `sections` is `{ key, icon, tone, values }`. */
export function LegalDocument({ name, sections }) {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t(`legal.${name}.title`)} />}>
      <View style={styles.introduction}>
        <Title>{t(`legal.${name}.headline`)}</Title>
        <AppText color="secondaryText">{t(`legal.${name}.intro`)}</AppText>
      </View>
      <ListGroup>
        {sections.map(({ key, icon, tone, values }) => (
          <View key={key} style={styles.section}>
            <View style={styles.sectionHeader}>
              <IconTile icon={icon} tone={tone} size={32} />
              <AppText role="heading" variant="button" style={styles.sectionTitle}>
                {t(`legal.${name}.${key}.title`)}
              </AppText>
            </View>
            <AppText color="secondaryText">{t(`legal.${name}.${key}.body`, values)}</AppText>
          </View>
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  section: { gap: SPACING.sm, padding: SPACING.screen },
  sectionHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  sectionTitle: { flex: 1 },
});
