import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
  /** Makes the value a button, typically to open a KeypadSheet. */
  onValuePress?: () => void;
}

/** A list row whose number changes with − and +. */
export function Stepper({
  label,
  hint,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
  onValuePress,
}: StepperProps): ReactElement {
  const { t } = useLocale();
  const valueText = (
    <Text variant="value" align="center" style={styles.value}>
      {formatValue(value)}
    </Text>
  );
  return (
    <ListRow
      title={label}
      maxTitleLines={4}
      subtitle={hint}
      trailing={
        <Row gap="xs">
          <IconButton
            icon="minus"
            label={t('common.decrease', { label })}
            disabled={value <= min}
            onPress={() => onChange(Math.max(min, value - step))}
          />
          {onValuePress ? (
            <Touchable aria-label={`${label}, ${formatValue(value)}`} onPress={onValuePress}>
              {valueText}
            </Touchable>
          ) : (
            valueText
          )}
          <IconButton
            icon="plus"
            label={t('common.increase', { label })}
            disabled={value >= max}
            onPress={() => onChange(Math.min(max, value + step))}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ value: { minWidth: 64, paddingVertical: 11 } });
