import type { SwimStepRow } from '@chalkline/api';
import {
  countValidatedSteps,
  filterStepsUntil,
  getCertificateDate,
  getStepDate,
  SWIM_STEP_COUNT,
  SWIM_STEP_NUMBERS,
} from '@chalkline/domain';
import type { ReportBlock, ReportTable } from '@chalkline/reports';
import { selectChildRows } from '@chalkline/sync';
import type { ExportableReport } from '@/hooks/useReportExport';
import type { Locale } from '@/locales';
import type { RootState } from '@/store';
import { buildTableReport } from '../shared';
import { buildRosterTable } from '../shared/marking';
import type { ReportSource } from '../types';

export function buildStepChecklist(
  steps: readonly SwimStepRow[],
  { t, formatDate }: Locale,
): ReportBlock {
  return {
    type: 'checklist',
    items: SWIM_STEP_NUMBERS.map((stepNo) => {
      const validatedAt = getStepDate(steps, stepNo);
      return {
        label: `${stepNo}. ${t(`swimming.steps.step${stepNo}`)}`,
        isChecked: validatedAt !== null,
        detail: validatedAt ? formatDate(validatedAt, 'long') : undefined,
      };
    }),
  };
}

/** The steps as of the session's date: check marks in print, and ISO dates in the CSV table. */
export function buildSwimmingReport(
  source: Omit<ReportSource, 'instance' | 'results'>,
): ExportableReport {
  const { t, formatDate } = source.locale;
  const buildTable = (
    formatStep: (date: string) => string,
    formatCertificate: (date: string) => string,
  ): ReportTable =>
    buildRosterTable(
      source,
      [
        ...SWIM_STEP_NUMBERS.map((stepNo) => ({ label: String(stepNo), align: 'center' as const })),
        { label: t('swimming.stepsColumn'), align: 'center' },
        { label: t('swimming.certificateColumn') },
      ],
      (studentId) => {
        const steps = filterStepsUntil(
          selectChildRows(source.state, 'swimStep', studentId),
          source.session.date,
        );
        const certificateDate = getCertificateDate(steps);
        return [
          ...SWIM_STEP_NUMBERS.map((stepNo) => getStepDate(steps, stepNo)).map((date) =>
            date ? formatStep(date) : '–',
          ),
          countValidatedSteps(steps),
          certificateDate ? formatCertificate(certificateDate) : '–',
        ];
      },
    );
  const legend = SWIM_STEP_NUMBERS.map(
    (stepNo) => `${stepNo}.\u00A0${t(`swimming.steps.step${stepNo}`)}`,
  );
  const printedTable = buildTable(
    () => '✓',
    (date) => formatDate(date, 'medium'),
  );
  return {
    ...buildTableReport(source, t('swimming.title'), printedTable, [
      { type: 'paragraph', text: legend.join(' · ') },
    ]),
    csvTable: buildTable(String, String),
  };
}

export function buildSwimmingStudentBlocks({
  studentId,
  state,
  locale,
}: {
  studentId: string;
  state: RootState;
  locale: Locale;
}): ReportBlock[] {
  const { t } = locale;
  const steps = selectChildRows(state, 'swimStep', studentId);
  const validatedCount = countValidatedSteps(steps);
  if (validatedCount === 0) return [];
  return [
    { type: 'heading', text: t('swimming.title') },
    validatedCount === SWIM_STEP_COUNT
      ? { type: 'badge', text: t('swimming.validatedBadge') }
      : {
          type: 'paragraph',
          text: t('swimming.progress', { validated: validatedCount, total: SWIM_STEP_COUNT }),
        },
    buildStepChecklist(steps, locale),
  ];
}
