import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps {
  placeholder: string;
  query: string;
  onChangeQuery: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, query, onChangeQuery, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={query}
      onChangeText={onChangeQuery}
      maxLength={MAX_QUERY_LENGTH}
      autoFocus={autoFocus}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        query !== '' && (
          <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChangeQuery('')} />
        )
      }
    />
  );
}
