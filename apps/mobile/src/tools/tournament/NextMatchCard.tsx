import { listPlayableMatches } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { sizes, spacing } from '@/theme';
import { TeamLabel } from '../shared';
import type { MatchProps } from './LiveMatchCard';
import {
  formatMatchLocation,
  formatMatchName,
  getMatchTeams,
  getTeamDisplay,
} from './tournamentFormat';
import { getAbsentTeamIds } from './tournamentState';
import { findBlockingTeamId } from './useMatchActions';

/** A court's next match: a tap types its final score, and the play button scores it live. */
export function NextMatchCard({ tournament, match, actions }: MatchProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { home, away } = getMatchTeams(tournament, match, locale);
  const matchName = formatMatchName(tournament, match, locale);
  const location = formatMatchLocation(tournament, match, locale);
  const blockingTeamId = findBlockingTeamId(tournament, match);
  const followingMatch = listPlayableMatches(tournament.matches, getAbsentTeamIds(tournament)).find(
    ({ id, courtNumber }) => id !== match.id && courtNumber === match.courtNumber,
  );
  const caption = blockingTeamId
    ? t('tournament.waitingFor', { name: getTeamDisplay(tournament, blockingTeamId, locale).name })
    : followingMatch &&
      t('tournament.nextMatch', { match: formatMatchName(tournament, followingMatch, locale) });

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[location, matchName, caption, t('tournament.typeScore')]
          .filter(Boolean)
          .join(', ')}
        onPress={() => actions.openScoreSheet(match)}
        style={styles.match}
      >
        <Column fill gap="xxs">
          <Text variant="overline" color="textSecondary">
            {location}
          </Text>
          <Row wrap style={styles.teams}>
            <TeamLabel team={home} />
            <Text color="textSecondary">{t('tournament.versus')}</Text>
            <TeamLabel team={away} />
          </Row>
          {caption ? (
            <Text
              variant="caption"
              color={blockingTeamId ? 'warning' : 'textSecondary'}
              numberOfLines={1}
            >
              {caption}
            </Text>
          ) : null}
        </Column>
        <Icon name="dialpad" color="textSecondary" />
      </Touchable>
      <IconButton
        icon="play"
        label={t('tournament.startMatch', { match: matchName })}
        disabled={blockingTeamId !== undefined}
        onPress={() => actions.start(match)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0, paddingHorizontal: 12 },
  teams: { rowGap: 0 },
  match: {
    flex: 1,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
