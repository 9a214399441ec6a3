import {
  IMPORT_FIELD_LABELS,
  type ImportField,
  type ImportOptions,
  type ImportTable,
} from '@shelfwyrm/logic';
import type { ReactNode } from 'react';
import { SelectField } from '@/components/form/SelectField';
import { Section } from '@/components/Section';
import { createOptions, type Option } from '@/components/sheets/OptionSheet';
import { Stack } from '@/components/Stack';
import { CATEGORY_OPTIONS, CURRENCY_OPTIONS } from '@/features/inventory/itemLabels';

const MAX_SAMPLE_LENGTH = 40;
const FIELD_OPTIONS: Option<ImportField | null>[] = [
  { value: null, label: "Don't import" },
  ...createOptions(IMPORT_FIELD_LABELS),
];
const DATE_ORDER_OPTIONS = createOptions({
  mdy: 'Month first: 03/04 is March 4',
  dmy: 'Day first: 03/04 is 3 April',
});
const DECIMAL_OPTIONS = createOptions({ '.': 'A point: 1,234.50', ',': 'A comma: 1.234,50' });

interface OptionsProps {
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

export function AmbiguityField({
  option,
  options,
  onChange,
}: OptionsProps & { option: 'dateOrder' | 'decimalSeparator' }): ReactNode {
  return option === 'dateOrder' ? (
    <SelectField
      label="Date order"
      options={DATE_ORDER_OPTIONS}
      value={options.dateOrder}
      onChange={(dateOrder) => onChange({ ...options, dateOrder })}
    />
  ) : (
    <SelectField
      label="Decimal mark"
      options={DECIMAL_OPTIONS}
      value={options.decimalSeparator}
      onChange={(decimalSeparator) => onChange({ ...options, decimalSeparator })}
    />
  );
}

/** The defaults and the column mapping. */
export function ImportSettings({
  table,
  options,
  onChange,
}: OptionsProps & { table: ImportTable }): ReactNode {
  function mapColumn(columnIndex: number, field: ImportField | null): void {
    const mapping = options.mapping.map((mappedField) =>
      mappedField === field && field !== 'notes' ? null : mappedField,
    );
    mapping[columnIndex] = field;
    onChange({ ...options, mapping });
  }

  return (
    <>
      <Section title="When a row doesn't say">
        <SelectField
          label="Category"
          options={CATEGORY_OPTIONS}
          value={options.category}
          onChange={(category) => onChange({ ...options, category })}
        />
        <SelectField
          label="Currency"
          options={CURRENCY_OPTIONS}
          value={options.currencyCode}
          onChange={(currencyCode) => onChange({ ...options, currencyCode })}
        />
      </Section>
      <Section title="Your columns">
        <Stack gap="lg">
          {table.columns.map(({ header, sample }, index) => (
            <SelectField
              key={index}
              label={header || `Column ${index + 1}`}
              hint={sample ? `Such as “${sample.slice(0, MAX_SAMPLE_LENGTH)}”` : undefined}
              options={FIELD_OPTIONS}
              value={options.mapping[index] ?? null}
              onChange={(field) => mapColumn(index, field)}
            />
          ))}
        </Stack>
      </Section>
    </>
  );
}
