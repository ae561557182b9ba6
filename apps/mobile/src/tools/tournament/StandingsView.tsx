import type { Standing } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, ListCard, Row, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { sizes, spacing } from '@/theme';
import { BibIcon } from '../shared';
import { formatPoolName, getTeamDisplay, STANDING_COLUMNS } from './tournamentFormat';
import { getPoolStandings, type TournamentState } from './tournamentState';

const COLUMN_WIDTHS: Record<(typeof STANDING_COLUMNS)[number], number> = {
  playedCount: 22,
  winCount: 22,
  drawCount: 22,
  lossCount: 22,
  goalDifference: 42,
  points: 30,
};
const MAX_FIGURE_SCALE = 1.15;

/** The table of each round-robin pool. */
export function StandingsView({ tournament }: { tournament: TournamentState }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { pools, settings } = tournament;
  const nameHeader = t(settings.mode === 'team' ? 'savedTeams.team' : 'common.student');

  const renderStanding = (standing: Standing): ReactElement => {
    const team = getTeamDisplay(tournament, standing.teamId, locale);
    const texts = { ...standing, goalDifference: locale.formatSigned(standing.goalDifference) };
    const rank = locale.formatRank(standing.rank);
    return (
      <Row
        key={standing.teamId}
        accessible
        role="group"
        aria-label={t('tournament.standing', { ...texts, rank, name: team.name })}
        gap="none"
        style={styles.row}
      >
        <Text color="textSecondary" maxFontSizeMultiplier={MAX_FIGURE_SCALE} style={styles.rank}>
          {standing.rank}
        </Text>
        <Row fill gap="xs">
          <BibIcon team={team} />
          <Column fill gap="none">
            <Text
              variant="strong"
              color={team.unavailableLabel ? 'textSecondary' : 'text'}
              numberOfLines={2}
            >
              {team.name}
            </Text>
            {team.unavailableLabel ? (
              <Text variant="small" color="textSecondary">
                {team.unavailableLabel}
              </Text>
            ) : null}
          </Column>
        </Row>
        {STANDING_COLUMNS.map((column) => (
          <Text
            key={column}
            variant={column === 'points' ? 'value' : 'body'}
            color={column === 'points' ? 'text' : 'textSecondary'}
            align="center"
            maxFontSizeMultiplier={MAX_FIGURE_SCALE}
            style={{ width: COLUMN_WIDTHS[column] }}
          >
            {texts[column]}
          </Text>
        ))}
      </Row>
    );
  };

  return (
    <>
      {pools.map((pool, poolIndex) => (
        <ListCard key={pool.id}>
          <Row gap="none" style={styles.header}>
            <Column fill>
              <Text variant="overline" color={pools.length > 1 ? 'team' : 'textSecondary'}>
                {pools.length > 1 ? formatPoolName(poolIndex, locale) : nameHeader}
              </Text>
            </Column>
            {STANDING_COLUMNS.map((column) => (
              <Text
                key={column}
                aria-hidden
                variant="small"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={MAX_FIGURE_SCALE}
                style={{ width: COLUMN_WIDTHS[column] }}
              >
                {t(`tournament.columns.${column}`)}
              </Text>
            ))}
          </Row>
          {getPoolStandings(tournament, pool).map(renderStanding)}
        </ListCard>
      ))}
      <Text variant="caption" color="textSecondary">
        {t('tournament.tieBreaks')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 10 },
  row: { minHeight: sizes.target, paddingVertical: spacing.xxs },
  rank: { width: 22 },
});
