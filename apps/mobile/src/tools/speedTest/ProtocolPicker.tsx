import type { SpeedTestProtocol } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { createThemedStyles, getTint, radius, spacing, useTheme } from '@/theme';

const PROTOCOLS: SpeedTestProtocol[] = ['prog2', 'prog1', 'run12', 'run6'];

interface ProtocolPickerProps {
  value: SpeedTestProtocol;
  onChange: (protocol: SpeedTestProtocol) => void;
}

export function ProtocolPicker({ value, onChange }: ProtocolPickerProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { t } = useLocale();
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={t('speedTest.protocol')}>
      {PROTOCOLS.map((protocol) => {
        const isSelected = protocol === value;
        const name = t(`speedTest.protocols.${protocol}`);
        const figures = t(`speedTest.figures.${protocol}`);
        return (
          <Touchable
            key={protocol}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${name}, ${figures}`}
            onPress={() => onChange(protocol)}
            style={[
              styles.option,
              isSelected && [getTint(theme, theme.colors.accent), styles.selected],
            ]}
          >
            <Row justify="space-between">
              <Icon
                name={protocol.startsWith('prog') ? 'stairs-up' : 'timer-outline'}
                color={isSelected ? 'accent' : 'textSecondary'}
              />
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                size={20}
                color={isSelected ? 'accent' : 'switchTrack'}
              />
            </Row>
            <Text variant="heading">{name}</Text>
            <Text variant="caption" color="textSecondary">
              {figures}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: spacing.md,
    gap: spacing.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
}));
