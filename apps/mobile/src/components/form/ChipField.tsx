import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../Chip';
import { Row } from '../Stack';
import { Field } from './Field';
import type { SelectFieldProps } from './SelectField';

/** A single choice among a few options, all of them visible. */
export function ChipField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <Row wrap role="radiogroup" aria-label={fieldProps.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            {...option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

// A chip's touch target already supplies the vertical spacing.
const styles = StyleSheet.create({ chips: { rowGap: 0 } });
