import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { Input } from '../fields/Input';
import { IconButton } from '../IconButton';

interface Props extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  label?: string;
  value: string;
  onChange: (typed: string) => void;
}

export function SearchBox({ label, value, onChange, ...rest }: Props) {
  const { t } = useTranslation();
  const name = label ?? t('common.search');
  return (
    <Input
      {...rest}
      role="searchbox"
      aria-label={name}
      placeholder={name}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChange}
      end={
        value ? (
          <IconButton
            plain
            icon="close"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        ) : undefined
      }
    />
  );
}
