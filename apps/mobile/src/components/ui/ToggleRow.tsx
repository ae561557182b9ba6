import type { ComponentProps, ReactElement } from 'react';
import { ListRow } from './ListRow';
import { Toggle } from './Toggle';

interface ToggleRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'subtitle' | 'leading'
> {
  /** Names the switch for screen readers. Defaults to `title`. */
  toggleLabel?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A list row that ends with a switch. */
export function ToggleRow({
  toggleLabel,
  value,
  onChange,
  ...rowProps
}: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={<Toggle label={toggleLabel ?? rowProps.title} value={value} onChange={onChange} />}
    />
  );
}
