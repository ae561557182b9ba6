import { calculateAccuracy, MAX_IMPACT_COUNT, type Impact } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { TextInputSheet, useSheets } from '@/components/sheets';
import { useToast } from '@/components/ToastHost';
import { IconButton } from '@/components/ui';
import { UndoDoneFooter } from '@/components/UndoDoneFooter';
import { useLocale } from '@/hooks/useLocale';
import type { RosterEntry } from '@/hooks/useRoster';
import { ToolScreen, useStudentResult, useToolWriter } from '../shared';
import {
  NobodyPresent,
  StudentSelector,
  useSelectedStudent,
  useSettingsSaver,
} from '../shared/marking';
import type { InstanceOf, ToolContext } from '../types';
import { Court } from './Court';
import { formatAccuracy, getImpactsTitle } from './impactFormat';
import { ZoneAccuracy } from './ZoneAccuracy';

const MAX_TITLE_LENGTH = 40;

interface ImpactsScreenProps {
  context: ToolContext<InstanceOf<'impacts'>>;
}

function StudentCourt({
  context,
  entry,
}: ImpactsScreenProps & { entry: RosterEntry }): ReactElement {
  const { t } = useLocale();
  const showToast = useToast();
  const writer = useToolWriter(context);
  const { student, name } = entry;
  const impacts = useStudentResult(context.instanceId, student.id, 'impact')?.payload.impacts ?? [];

  const recordImpact = (impact: Impact): void => {
    if (impacts.length >= MAX_IMPACT_COUNT) {
      showToast(t('impacts.limitReached', { name, max: MAX_IMPACT_COUNT }), 'danger');
      return;
    }
    const title = context.instance?.settings.title ?? null;
    if (!context.instance) writer.write([writer.buildInstanceChange({ settings: { title } })]);
    writer.record(name, [
      writer.buildResultChange(student.id, 'impact', { title, impacts: [...impacts, impact] }),
    ]);
  };

  return (
    <>
      <Court impacts={impacts} onAdd={recordImpact} />
      <ZoneAccuracy impacts={impacts} />
    </>
  );
}

export function ImpactsScreen({ context }: ImpactsScreenProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const sheets = useSheets();
  const saveSettings = useSettingsSaver(context, 'impact');
  const [entry, selectStudent] = useSelectedStudent(context.roster);
  const settings = context.instance?.settings ?? {};

  const saveTitle = (text: string): void => {
    const title = text || null;
    saveSettings({ title }, ({ payload }) => ({ ...payload, title }));
  };
  const editTitle = (): void =>
    sheets.open(
      <TextInputSheet
        isOptional
        title={t('impacts.drill')}
        label={t('impacts.drillLabel')}
        placeholder={t('impacts.drillPlaceholder')}
        initialText={settings.title ?? ''}
        maxLength={MAX_TITLE_LENGTH}
        onSave={saveTitle}
      />,
    );

  return (
    <ToolScreen
      context={context}
      title={getImpactsTitle(settings, locale)}
      isScrollable={false}
      actions={<IconButton icon="pencil-outline" label={t('impacts.drill')} onPress={editTitle} />}
      footer={<UndoDoneFooter scopeId={context.instanceId} />}
    >
      {entry ? (
        <>
          <StudentSelector
            context={context}
            tool="impact"
            selectedId={entry.student.id}
            formatResult={({ payload }) =>
              formatAccuracy(calculateAccuracy(payload.impacts), locale)
            }
            onSelect={selectStudent}
          />
          <StudentCourt context={context} entry={entry} />
        </>
      ) : (
        <NobodyPresent />
      )}
    </ToolScreen>
  );
}
