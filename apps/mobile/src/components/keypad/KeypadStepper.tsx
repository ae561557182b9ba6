import type { KeypadMode } from '@chalkline/domain';
import type { ComponentProps, ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { Stepper } from '@/components/ui';
import { KeypadSheet } from './KeypadSheet';

interface KeypadStepperProps extends Omit<ComponentProps<typeof Stepper>, 'onValuePress'> {
  mode: KeypadMode;
  unit?: string;
}

/** A Stepper whose value can also be typed on the keypad. */
export function KeypadStepper({ mode, unit, ...stepperProps }: KeypadStepperProps): ReactElement {
  const sheets = useSheets();
  const { label, value, min, max, onChange } = stepperProps;
  const openKeypad = (): void =>
    sheets.open(
      <KeypadSheet
        title={label}
        mode={mode}
        unit={unit}
        initialValue={value}
        min={min}
        max={max}
        onSave={onChange}
      />,
    );
  return <Stepper {...stepperProps} onValuePress={openKeypad} />;
}
