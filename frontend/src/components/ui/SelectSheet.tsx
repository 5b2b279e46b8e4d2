import { normalizeSearchText } from '@reencuentro/contracts/text';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { metrics } from '@/constants/theme';

import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { SearchInput } from './SearchInput';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_SEARCHABLE_OPTION_COUNT = 10;

interface SelectSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: metrics.inputHeight,
    paddingHorizontal: 4,
    paddingVertical: 6,
    outlineOffset: -2,
  },
  label: { flex: 1 },
});

/** A sheet for choosing one option; a long list gets a search box that ignores accents. */
export function SelectSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: SelectSheetProps<Value>) {
  const [query, setQuery] = useState('');

  function renderOption(option: Option<Value>) {
    const isSelected = option.value === value;
    function selectOption() {
      onSelect(option.value);
      onClose();
    }
    return (
      <Touchable
        key={String(option.value)}
        role="radio"
        aria-checked={isSelected}
        onPress={selectOption}
        style={styles.option}
      >
        <Text weight={isSelected ? 'semibold' : 'regular'} style={styles.label}>
          {option.label}
        </Text>
        {isSelected && <Icon name="check" color="primaryText" />}
      </Touchable>
    );
  }

  if (options.length < MIN_SEARCHABLE_OPTION_COUNT) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Column role="radiogroup">{options.map(renderOption)}</Column>
      </Sheet>
    );
  }
  const normalizedQuery = normalizeSearchText(query);
  return (
    <Sheet title={title} onClose={onClose} hasList>
      <SearchInput label="Buscar" value={query} onChange={setQuery} isFlat />
      <FlatList
        role="radiogroup"
        data={options.filter(({ label }) => normalizeSearchText(label).includes(normalizedQuery))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState icon="search" title="Sin resultados" message="Prueba con otra palabra." />
        }
      />
    </Sheet>
  );
}
