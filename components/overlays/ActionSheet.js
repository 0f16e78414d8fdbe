import { ScrollView } from 'react-native';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

/**
 * `options` is a list of `{ label, subtitle, icon, leading, isDestructive, isSelected }`. Options
 * with a boolean `isSelected` are radio buttons.
 */
export function ActionSheet({ title, options, onClose }) {
  return (
    <Sheet title={title} onDismiss={onClose}>
      <ScrollView>
        {options.map((option, index) => (
          <ListRow
            key={index}
            role={option.isSelected === undefined ? 'button' : 'radio'}
            aria-checked={option.isSelected}
            title={option.label}
            subtitle={option.subtitle}
            icon={option.icon}
            leading={option.leading}
            isDestructive={option.isDestructive}
            trailingIcon={option.isSelected ? 'checkmark' : null}
            onPress={() => onClose(option)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}
