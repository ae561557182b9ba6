import type { ReactElement } from 'react';
import { Field } from './Field';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

/** A SegmentedControl under its visible label. */
export function SegmentedField<Value extends string | number | null>({
  hint,
  ...controlProps
}: SegmentedControlProps<Value> & { hint?: string }): ReactElement {
  return (
    <Field label={controlProps.label} hint={hint}>
      <SegmentedControl {...controlProps} />
    </Field>
  );
}
