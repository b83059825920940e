import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { Input } from './Input';

export function SearchBox({ label, value, onChange, onSubmit, ...rest }) {
  const { t } = useTranslation();
  return (
    <Input
      hideLabel
      role="searchbox"
      icon="search"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={() => onSubmit?.(value)}
      enterKeyHint="search"
      autoCorrect={false}
      maxLength={100}
      right={
        value ? (
          <IconButton
            icon="close-circle"
            color="secondary"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        ) : null
      }
      {...rest}
    />
  );
}
