import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge, BadgeRow } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { RADII, SPACING } from '../../../constants/tokens';
import { useDateFormats } from '../../../hooks/useDateFormats';
import { getFormatLabel } from '../../../utils/barcode/barcodeFormats';
import { describeBarcode } from '../../../utils/barcode/describeBarcode';
import { maskWifiPassword } from '../../../utils/barcode/maskWifiPassword';
import { joinDetails } from '../../../utils/text/joinText';
import { revealUnprintable } from '../../../utils/text/unprintableCharacters';
import { ResultTitle } from '../ResultTitle';
import { BarcodeActions } from './BarcodeActions';
import { Headline, isRawValueInHeadline } from './Headline';
import { PayloadFields } from './PayloadFields';

export function BarcodeResult({ scan }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDay, formatTime } = useDateFormats();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { result, createdAt, collection } = scan;
  const { rawValue } = result;
  const description = describeBarcode(result);
  const isMasked = description.kind === 'wifi' && !isPasswordVisible;
  const scanTime = `${formatDay(createdAt)}, ${formatTime(createdAt)}`;

  return (
    <>
      {scan.hasCustomTitle && <ResultTitle scan={scan} />}
      <Card>
        <BadgeRow>
          <Badge
            tone="accent"
            icon={description.icon}
            label={t(`barcode.kinds.${description.kind}`)}
          />
        </BadgeRow>
        <Headline rawValue={rawValue} description={description} />
        <BarcodeActions scan={scan} description={description} />
        <AppText variant="caption" color="secondaryText">
          {joinDetails([getFormatLabel(result, t), scanTime])}
        </AppText>
      </Card>
      {collection && (
        <ListGroup>
          <ListRow
            icon="list-outline"
            title={t('barcode.collection.inList')}
            value={t('barcode.collection.count', { count: collection.count })}
            onPress={() => router.dismissTo('/collected-codes')}
          />
        </ListGroup>
      )}
      {description.payload.hasUndecodableField && (
        <Notice message={t('barcode.undecodableField')} />
      )}
      <PayloadFields
        payload={description.payload}
        isPasswordVisible={isPasswordVisible}
        onTogglePassword={() => setIsPasswordVisible(!isPasswordVisible)}
      />
      {!isRawValueInHeadline(rawValue, description) && (
        <Section title={t('barcode.rawValue')}>
          <Card style={styles.rawCard}>
            <AppText variant="mono" color="secondaryText" selectable style={styles.rawValue}>
              {revealUnprintable(isMasked ? maskWifiPassword(rawValue) : rawValue)}
            </AppText>
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rawCard: { padding: SPACING.screen, borderRadius: RADII.group },
  rawValue: { fontSize: 13, lineHeight: 20 },
});
