import type { SwimStepRow } from '@chalkline/api';
import {
  countValidatedSteps,
  getCertificateDate,
  getStepDate,
  SWIM_STEP_COUNT,
  SWIM_STEP_NUMBERS,
  type SwimStepNumber,
} from '@chalkline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Icon, Row, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { Locale } from '@/locales';
import { createThemedStyles, radius } from '@/theme';

interface SwimProgressProps {
  steps: readonly SwimStepRow[];
}

/** "VALIDATED", or "7/10". */
export function formatSwimStatus(steps: readonly SwimStepRow[], { t }: Locale): string {
  if (getCertificateDate(steps)) return t('swimming.validatedBadge');
  return `${countValidatedSteps(steps)}/${SWIM_STEP_COUNT}`;
}

/** One segment for each step. Decorative: the adjacent text states the count. */
export function StepSegments({ steps }: SwimProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xxs">
      {SWIM_STEP_NUMBERS.map((stepNo) => (
        <View
          key={stepNo}
          style={[styles.segment, getStepDate(steps, stepNo) !== null && styles.validated]}
        />
      ))}
    </Row>
  );
}

export function StepIcon({
  stepNo,
  isValidated,
}: {
  stepNo: SwimStepNumber;
  isValidated: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, isValidated && styles.validatedCircle]}>
      {isValidated ? (
        <Icon name="check-bold" size={16} color="card" />
      ) : (
        <Text variant="small" color="textSecondary" allowFontScaling={false}>
          {stepNo}
        </Text>
      )}
    </View>
  );
}

/** The VALIDATED badge at ten steps, and the count before. */
export function SwimBadge({ steps }: SwimProgressProps): ReactElement {
  const status = formatSwimStatus(steps, useLocale());
  if (getCertificateDate(steps))
    return <Badge tone="success" icon="check-decagram" label={status} />;
  return <Text variant="value">{status}</Text>;
}

const useStyles = createThemedStyles((colors) => ({
  segment: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
  circle: {
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.switchTrack,
    alignItems: 'center',
    justifyContent: 'center',
  },
  validatedCircle: { backgroundColor: colors.success, borderColor: colors.success },
  validated: { backgroundColor: colors.success },
}));
