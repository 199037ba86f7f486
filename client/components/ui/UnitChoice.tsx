import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceChip } from './ChoiceChip';
import { Row } from './FlexLayout';

interface UnitChoiceProps<Unit extends string> {
  /** The accessible name of the group. */
  label: string;
  units: readonly Unit[];
  /** Replaces a unit's symbol on its chip. */
  unitLabels?: Partial<Record<Unit, string>>;
  value: Unit;
  onChange: (unit: Unit) => void;
}

/** Selects the unit of a number field, whose keypad has no letters. */
export function UnitChoice<Unit extends string>({
  label,
  units,
  unitLabels,
  value,
  onChange,
}: UnitChoiceProps<Unit>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.group}>
      {units.map((unit) => (
        <ChoiceChip
          key={unit}
          label={unitLabels?.[unit] ?? unit}
          isSelected={unit === value}
          onPress={() => onChange(unit)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ group: { maxWidth: '100%' } });
