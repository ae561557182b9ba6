import { applyKeypadKey } from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { NumericKeypad } from '@/components/keypad';
import { FormSheet, useCloseSheet } from '@/components/sheets';
import { Button, Column, Row, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { createThemedStyles, radius, spacing } from '@/theme';
import { TeamLabel } from '../shared';
import { SIDES, type Side, type TeamDisplay } from './tournamentFormat';

export const MAX_MATCH_SCORE = 999;

interface MatchScoreSheetProps {
  teams: Record<Side, TeamDisplay>;
  /** Each is shown until the first key on its side, which replaces it. */
  initialScores: Record<Side, number | null | undefined>;
  secondaryAction?: { label: string; onPress: () => void };
  onSave: (homeScore: number, awayScore: number) => void;
}

export function MatchScoreSheet({
  teams,
  initialScores,
  secondaryAction,
  onSave,
}: MatchScoreSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const closeSheet = useCloseSheet();
  const [activeSide, setActiveSide] = useState<Side>('home');
  const [drafts, setDrafts] = useState({ home: '', away: '' });
  const [isIncomplete, setIsIncomplete] = useState(false);
  const getScore = (side: Side): number | null | undefined =>
    drafts[side] === '' ? initialScores[side] : Number(drafts[side]);

  const pressKey = (key: string): void => {
    setIsIncomplete(false);
    setDrafts((current) => {
      const text = applyKeypadKey(current[activeSide], key, 'integer');
      return Number(text) > MAX_MATCH_SCORE ? current : { ...current, [activeSide]: text };
    });
  };

  const submitForm = (): void => {
    const [homeScore, awayScore] = SIDES.map(getScore);
    if (activeSide === 'home') {
      setActiveSide('away');
    } else if (homeScore == null || awayScore == null) {
      setIsIncomplete(true);
      setActiveSide(homeScore == null ? 'home' : 'away');
    } else {
      closeSheet();
      onSave(homeScore, awayScore);
    }
  };

  return (
    <FormSheet
      title={t('tournament.finalScore')}
      isDirty={drafts.home !== '' || drafts.away !== ''}
      submitLabel={
        activeSide === 'home' ? t('common.keypad.next', { name: teams.away.name }) : undefined
      }
      onSubmit={submitForm}
    >
      <Column gap="sm">
        <Row role="radiogroup" aria-label={t('tournament.finalScore')}>
          {SIDES.map((side) => (
            <Touchable
              key={side}
              role="radio"
              aria-checked={side === activeSide}
              aria-label={`${teams[side].name}, ${getScore(side) ?? '–'}`}
              onPress={() => setActiveSide(side)}
              style={[styles.side, side === activeSide && styles.activeSide]}
            >
              <Row style={styles.name}>
                <TeamLabel team={teams[side]} />
              </Row>
              <Text variant="display" color={drafts[side] === '' ? 'textSecondary' : 'text'}>
                {getScore(side) ?? '–'}
              </Text>
            </Touchable>
          ))}
        </Row>
        {isIncomplete && (
          <Text role="alert" variant="caption" color="danger" align="center">
            {t('tournament.missingScore')}
          </Text>
        )}
        <NumericKeypad mode="integer" onKeyPress={pressKey} />
        {secondaryAction && (
          <Button
            variant="link"
            label={secondaryAction.label}
            onPress={() => {
              closeSheet();
              secondaryAction.onPress();
            }}
          />
        )}
      </Column>
    </FormSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  side: {
    flex: 1,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.border,
  },
  activeSide: { borderColor: colors.accentFill },
  name: { maxWidth: '100%' },
}));
