import { normalizeText } from '@shelfwyrm/logic';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { RowGroup } from '../Card';
import { ListRow, type ListRowProps } from '../ListRow';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { Sheet } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

export interface Option<Value> extends Pick<
  ListRowProps,
  'subtitle' | 'icon' | 'tone' | 'leading'
> {
  value: Value;
  label: string;
}

/** Converts a table of labels to options, in the table's order. */
export function createOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** A single choice. A long list gains a search field. */
export function OptionSheet<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  const [query, setQuery] = useState('');

  function renderOption({ value, label, ...rowProps }: Option<Value>): ReactElement {
    return (
      <ListRow
        key={String(value)}
        {...rowProps}
        title={label}
        selection={{ role: 'radio', isSelected: value === selectedValue }}
        onPress={() => {
          sheetProps.onClose();
          onSelect(value);
        }}
      />
    );
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheetProps}>
        <RowGroup>{options.map(renderOption)}</RowGroup>
      </Sheet>
    );
  }
  const normalizedQuery = normalizeText(query).trim();
  return (
    <Sheet {...sheetProps} isFullHeight>
      <SearchField label="Search the list" value={query} onChange={setQuery} />
      <FlashList
        data={options.filter((option) => normalizeText(option.label).includes(normalizedQuery))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<Text color="muted">Nothing matches that search.</Text>}
      />
    </Sheet>
  );
}
