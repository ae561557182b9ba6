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

/** "VALIDATED", or "7 of 10 steps". */
export function formatSwimStatus(steps: readonly SwimStepRow[], { t }: Locale): string {
  if (getCertificateDate(steps)) return t('swimming.validatedBadge');
  return t('swimming.progress', { validated: countValidatedSteps(steps), total: SWIM_STEP_COUNT });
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
  if (isValidated) return <Icon name="check-circle" size={26} color="success" />;
  return <Icon name={`numeric-${stepNo}-circle-outline`} size={26} color="textSecondary" />;
}

/** The VALIDATED badge at ten steps, and the count before. */
export function SwimBadge({ steps }: SwimProgressProps): ReactElement {
  const { t } = useLocale();
  if (getCertificateDate(steps))
    return <Badge tone="success" icon="check-decagram" label={t('swimming.validatedBadge')} />;
  return (
    <Text variant="value" align="right">{`${countValidatedSteps(steps)}/${SWIM_STEP_COUNT}`}</Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
  validated: { backgroundColor: colors.success },
}));
