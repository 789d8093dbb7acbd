import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { conditionsStore, type Conditions } from '../conditions';

type BooleanKey = {
  [Key in keyof Conditions]: Conditions[Key] extends boolean ? Key : never;
}[keyof Conditions];

interface ConditionCheckboxProps {
  name: BooleanKey;
  label: string;
  /** The box is checked while the condition is `false`. */
  isInverted?: boolean;
}

export function ConditionCheckbox({
  name,
  label,
  isInverted = false,
}: ConditionCheckboxProps): ReactElement {
  const value = useStore(conditionsStore, (conditions) => conditions[name]);
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={value !== isInverted}
        onChange={() => conditionsStore.setState({ [name]: !value })}
      />
    </label>
  );
}

interface ConditionSelectProps<Key extends keyof Conditions> {
  name: Key;
  label: string;
  values: readonly Conditions[Key][];
  formatValue?: (value: Conditions[Key]) => string;
}

export function ConditionSelect<Key extends keyof Conditions>({
  name,
  label,
  values,
  formatValue = String,
}: ConditionSelectProps<Key>): ReactElement {
  const selectedValue = useStore(conditionsStore, (conditions) => conditions[name]);
  return (
    <label>
      {label}
      <select
        value={values.indexOf(selectedValue)}
        onChange={({ target }) =>
          conditionsStore.setState({ [name]: values[target.selectedIndex] })
        }
      >
        {values.map((value, index) => (
          <option key={index} value={index}>
            {formatValue(value)}
          </option>
        ))}
      </select>
    </label>
  );
}
