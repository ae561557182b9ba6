import type { ReactElement, ReactNode } from 'react';
import { Column } from './Flex';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
