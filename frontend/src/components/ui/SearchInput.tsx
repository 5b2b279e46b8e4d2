import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

const MAX_QUERY_LENGTH = 100;

interface SearchInputProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (value: string) => void;
  /** Filled instead of raised, for use inside a card or a sheet. */
  isFlat?: boolean;
  autoFocus?: boolean;
}

const useStyles = createStyles((colors) => ({
  raised: {
    minHeight: 52,
    borderRadius: 26,
    backgroundColor: colors.surface,
    boxShadow: metrics.shadow,
  },
}));

export function SearchInput({
  label,
  placeholder = label,
  value,
  onChange,
  isFlat,
  autoFocus,
}: SearchInputProps) {
  const styles = useStyles();
  return (
    <TextInput
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={18} />}
      trailing={
        value !== '' && (
          <IconButton icon="x" size={18} label="Borrar búsqueda" onPress={() => onChange('')} />
        )
      }
      style={!isFlat && styles.raised}
    />
  );
}
