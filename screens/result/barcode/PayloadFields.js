import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { LIST_ROW_STYLE } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { useShare } from '../../../hooks/useShare';
import { revealUnprintable } from '../../../utils/text/unprintableCharacters';
import { listPayloadFields } from '../../../utils/barcode/listPayloadFields';
import { PASSWORD_MASK } from '../../../utils/barcode/maskWifiPassword';
import { useFieldLinks } from './useFieldLinks';

const MONOSPACE_FIELDS = ['password', 'gtin', 'batch', 'serialNumber', 'coordinates'];

function FieldRow({ name, value, action, isActionSubtle }) {
  const { t } = useTranslation();
  const label = t(`barcode.fields.${name}`);
  return (
    <Touchable
      aria-label={t('barcode.actions.fieldAction', { label, value, action: action.label })}
      onPress={() => action.run(value)}
      style={LIST_ROW_STYLE}
    >
      <View style={styles.texts}>
        <AppText variant="footnote" color="secondaryText">
          {label}
        </AppText>
        <AppText variant={MONOSPACE_FIELDS.includes(name) ? 'mono' : 'bodyMedium'}>
          {revealUnprintable(value)}
        </AppText>
      </View>
      <Icon name={action.icon} color={isActionSubtle ? 'secondaryText' : 'accentText'} />
    </Touchable>
  );
}

/** The parsed fields. A tap opens a field's app, reveals the password, or else copies the field. */
export function PayloadFields({ payload, isPasswordVisible, onTogglePassword }) {
  const { t, i18n } = useTranslation();
  const { copyText } = useShare();
  const fieldLinks = useFieldLinks();
  const fields = listPayloadFields(payload, { t, language: i18n.language });
  if (fields.length === 0) {
    return null;
  }

  const copyAction = { icon: 'copy-outline', label: t('common.copy'), run: copyText };
  const passwordAction = isPasswordVisible
    ? { icon: 'eye-off-outline', label: t('barcode.actions.hidePassword'), run: onTogglePassword }
    : { icon: 'eye-outline', label: t('barcode.actions.showPassword'), run: onTogglePassword };

  function getRowProps({ name, value, linkType }) {
    if (name === 'password') {
      return { name, value: isPasswordVisible ? value : PASSWORD_MASK, action: passwordAction };
    }
    return { name, value, action: fieldLinks[linkType] ?? copyAction, isActionSubtle: !linkType };
  }

  return (
    <Section title={t('barcode.details')}>
      <ListGroup>
        {fields.map((field, index) => (
          <FieldRow key={index} {...getRowProps(field)} />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
