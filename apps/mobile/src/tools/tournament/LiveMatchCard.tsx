import type { Match } from '@chalkline/domain';
import type { ReactElement } from 'react';
import {
  Badge,
  Button,
  Card,
  Column,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
} from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { createThemedStyles, radius, sizes } from '@/theme';
import { TeamLabel } from '../shared';
import {
  formatMatchLocation,
  formatMatchName,
  getMatchTeams,
  SIDES,
  type Side,
} from './tournamentFormat';
import type { TournamentState } from './tournamentState';
import type { MatchActions } from './useMatchActions';

/** With more courts than this, cards shrink so that several live matches fit the screen. */
const MAX_LARGE_CARD_COUNT = 2;

export interface MatchProps {
  tournament: TournamentState;
  match: Match;
  actions: MatchActions;
}

export function LiveMatchCard({ tournament, match, actions }: MatchProps): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const { t } = locale;
  const teams = getMatchTeams(tournament, match, locale);
  const matchName = formatMatchName(tournament, match, locale);
  const isCompact = tournament.settings.courtCount > MAX_LARGE_CARD_COUNT;

  const renderSide = (side: Side): ReactElement => {
    const { name } = teams[side];
    const score = match[`${side}Score`] ?? 0;
    const scoreButton = (
      <Touchable
        aria-label={`${name}, ${score}`}
        accessibilityHint={t('tournament.typeScore')}
        onPress={() => actions.openScoreSheet(match)}
        style={[styles.score, isCompact && styles.compactScore]}
      >
        <Text variant={isCompact ? 'figure' : 'display'} numberOfLines={1} adjustsFontSizeToFit>
          {score}
        </Text>
      </Touchable>
    );
    return (
      <Column key={side} fill gap="xs">
        <Row justify="center">
          <TeamLabel team={teams[side]} />
        </Row>
        {!isCompact && scoreButton}
        <Row gap={isCompact ? 'none' : 'sm'}>
          <IconButton
            icon="minus"
            size={sizes.clockTarget}
            label={t('tournament.removePoint', { name })}
            disabled={score === 0}
            onPress={() => actions.changeScore(match, side, -1)}
          />
          {isCompact && scoreButton}
          <Touchable
            aria-label={t('tournament.addPoint', { name })}
            onPress={() => actions.changeScore(match, side, 1)}
            style={styles.plus}
          >
            <Icon name="plus" />
          </Touchable>
        </Row>
      </Column>
    );
  };

  const endButton = (
    <Button
      icon="whistle-outline"
      isCompact={isCompact}
      label={t('tournament.endMatch')}
      accessibilityLabel={t('tournament.endNamedMatch', { match: matchName })}
      onPress={() => actions.end(match)}
    />
  );

  return (
    <Card style={styles.card}>
      <Row>
        <Column fill gap="none">
          <Text variant="overline" color="textSecondary">
            {formatMatchLocation(tournament, match, locale)}
          </Text>
          {isCompact && (
            <Text variant="small" color="danger">
              {t('tournament.live')}
            </Text>
          )}
        </Column>
        {isCompact ? (
          endButton
        ) : (
          <Badge label={t('tournament.live')} tone="danger" icon="record-circle-outline" />
        )}
      </Row>
      <Row gap="md">{SIDES.map(renderSide)}</Row>
      {!isCompact && endButton}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 10, padding: 12 },
  score: { minHeight: sizes.clockTarget, alignItems: 'center', justifyContent: 'center' },
  compactScore: { flex: 1 },
  plus: {
    flex: 1,
    height: sizes.clockTarget,
    borderRadius: radius.md,
    backgroundColor: colors.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
