import { PROGRESSIVE_MAS_VALUES_KMH } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { Sheet, useCloseSheet } from '@/components/sheets';
import { Button, Row, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { createThemedStyles, radius, sizes } from '@/theme';

interface MasChoiceSheetProps {
  title: string;
  masKmh: number | undefined;
  onSelect: (masKmh: number) => void;
  /** Outcomes other than a MAS, as buttons below the speeds. */
  actions?: { label: string; onPress: () => void }[];
}

/** Chooses the result of a progressive test among the speeds that it can give. */
export function MasChoiceSheet({
  title,
  masKmh,
  onSelect,
  actions,
}: MasChoiceSheetProps): ReactElement {
  const styles = useStyles();
  const { t, formatNumber } = useLocale();
  const closeSheet = useCloseSheet();
  const buttons = actions?.map(({ label, onPress }, index) => (
    <Button
      key={label}
      fill
      variant={index === actions.length - 1 && index > 0 ? 'primary' : 'secondary'}
      label={label}
      onPress={() => {
        closeSheet();
        onPress();
      }}
    />
  ));
  return (
    <Sheet
      title={title}
      message={t('speedTest.chooseMas')}
      footer={buttons && <Row align="stretch">{buttons}</Row>}
    >
      <Row wrap gap="xs" role="radiogroup" aria-label={t('speedTest.mas')}>
        {PROGRESSIVE_MAS_VALUES_KMH.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === masKmh}
            onPress={() => {
              closeSheet();
              onSelect(value);
            }}
            style={[styles.option, value === masKmh && styles.selected]}
          >
            <Text variant="value" color={value === masKmh ? 'background' : 'text'}>
              {formatNumber(value, 1)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexGrow: 1,
    flexBasis: '18%',
    minHeight: sizes.clockTarget,
    borderRadius: radius.md,
    backgroundColor: colors.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.text },
}));
