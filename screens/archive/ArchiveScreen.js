import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../constants/tokens';
import { useArchiveActions } from './useArchiveActions';

/** `outcome` replaces the description, so that it appears beside the button that was pressed. */
function OperationCard({ direction, icon, variant, outcome, onPress }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} />
        <AppText role="heading" variant="header" style={styles.title}>
          {t(`archive.${direction}.title`)}
        </AppText>
      </View>
      {outcome ? (
        <Notice {...outcome} />
      ) : (
        <AppText color="secondaryText">{t(`archive.${direction}.message`)}</AppText>
      )}
      <Button label={t(`archive.${direction}.action`)} variant={variant} onPress={onPress} />
    </Card>
  );
}

export function ArchiveScreen() {
  const { t } = useTranslation();
  const { outcomes, exportLibrary, importLibrary } = useArchiveActions();
  return (
    <Screen header={<ScreenHeader title={t('archive.title')} />}>
      <OperationCard
        direction="export"
        icon="share-outline"
        variant="primary"
        outcome={outcomes.export}
        onPress={exportLibrary}
      />
      <OperationCard
        direction="import"
        icon="download-outline"
        variant="secondary"
        outcome={outcomes.import}
        onPress={importLibrary}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
