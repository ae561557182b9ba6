import { drawStudent, shuffleItems } from '@chalkline/domain';
import type { ReactElement, ReactNode } from 'react';
import { Banner, Button, SectionHeader } from '@/components/ui';
import { UndoButton } from '@/components/UndoButton';
import { useLocale } from '@/hooks/useLocale';
import { filterPresent, listStudentIds } from '@/hooks/useRoster';
import { StudentPills, ToolScreen, useToolWriter } from '../shared';
import { DrawnName } from './DrawnName';
import { getDrawSettings, type DrawContext } from './drawSettings';
import { useNameAnimation } from './useNameAnimation';

interface StudentDrawProps {
  context: DrawContext;
  modeControl: ReactNode;
}

export function StudentDraw({ context, modeControl }: StudentDrawProps): ReactElement {
  const { t } = useLocale();
  const writer = useToolWriter(context);
  const animation = useNameAnimation();
  const settings = getDrawSettings(context);
  const candidates = filterPresent(context.roster);
  const drawnIds = settings.drawnStudentIds ?? [];
  const isAnimating = animation.currentName !== undefined;
  // The draw is stored at the tap, and kept off the screen until the animation ends.
  const revealedIds = isAnimating ? drawnIds.slice(0, -1) : drawnIds;
  const revealedCount = candidates.filter(({ student }) => revealedIds.includes(student.id)).length;
  const drawnName = candidates.find(({ student }) => student.id === drawnIds.at(-1))?.name;

  const recordDrawnIds = (undoLabel: string, drawnStudentIds: string[]): void =>
    writer.record(undoLabel, [
      writer.buildInstanceChange({ settings: { ...settings, drawnStudentIds } }),
    ]);

  const recordDraw = (): void => {
    // A double tap would spend a student's turn without showing the name.
    if (isAnimating) return;
    const candidateIds = listStudentIds(candidates);
    recordDrawnIds(t('draw.undoDraw'), drawStudent(candidateIds, drawnIds));
    animation.start(shuffleItems(candidates.map((entry) => entry.name)));
  };

  return (
    <ToolScreen
      context={context}
      title={t('draw.title')}
      isWide
      hidesExport={drawnIds.length === 0}
      footer={
        <>
          <UndoButton scopeId={context.instanceId} />
          <Button
            fill
            icon="dice-5-outline"
            label={t(drawnIds.length > 0 ? 'draw.drawAgain' : 'draw.drawStudent')}
            disabled={candidates.length === 0}
            onPress={recordDraw}
          />
        </>
      }
    >
      {modeControl}
      {candidates.length === 0 && <Banner message={t('draw.noOnePresent')} />}
      <DrawnName name={animation.currentName ?? drawnName} isFinal={!isAnimating} />
      <SectionHeader
        title={t('draw.progress', { drawn: revealedCount, total: candidates.length })}
        subtitle={t(
          revealedCount > 0 && revealedCount === candidates.length
            ? 'draw.allDrawn'
            : 'draw.noRepeat',
        )}
        action={
          drawnIds.length > 0 && (
            <Button
              variant="link"
              label={t('draw.restart')}
              onPress={() => recordDrawnIds(t('draw.undoRestart'), [])}
            />
          )
        }
      />
      <StudentPills
        entries={context.roster}
        checkedIds={revealedIds}
        checkedLabel={t('draw.drawn')}
      />
    </ToolScreen>
  );
}
