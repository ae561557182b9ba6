import type { ClassRow, SwimStepRow } from '@chalkline/api';
import {
  countValidatedSteps,
  filterStepsUntil,
  getCertificateDate,
  getStepDate,
  SWIM_STEP_COUNT,
  SWIM_STEP_NUMBERS,
} from '@chalkline/domain';
import type { Report, ReportBlock, ReportSection, ReportTable } from '@chalkline/reports';
import { selectChildRows } from '@chalkline/sync';
import type { ExportableReport } from '@/hooks/useReportExport';
import type { Locale } from '@/locales';
import type { RootState } from '@/store';
import { buildTableReport } from '../shared';
import { buildRosterTable } from '../shared/marking';
import type { ReportSource } from '../types';

const ATTESTATIONS = ['continuous', 'alert', 'rules', 'limits'] as const;
const FIELDS = ['fullName', 'birthDate', 'school', 'issueDate'] as const;

interface Candidate {
  name: string;
  steps: readonly SwimStepRow[];
}

function buildStepChecklist(steps: readonly SwimStepRow[], { t, formatDate }: Locale): ReportBlock {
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

function buildCertificateBlocks(
  { name, steps }: Candidate,
  date: string,
  locale: Locale,
): ReportBlock[] {
  const { t } = locale;
  return [
    {
      type: 'recipient',
      introduction: t('swimming.certificate.introduction'),
      name,
      statement: t('swimming.certificate.statement', { date: locale.formatDate(date, 'long') }),
    },
    { type: 'badge', text: t('swimming.validatedBadge') },
    { type: 'fields', labels: FIELDS.map((field) => t(`swimming.certificate.${field}`)) },
    { type: 'heading', text: t('swimming.certificate.courseHeading') },
    buildStepChecklist(steps, locale),
    { type: 'heading', text: t('swimming.certificate.attestationHeading') },
    {
      type: 'checklist',
      items: ATTESTATIONS.map((key) => ({
        label: t(`swimming.certificate.attestations.${key}`),
        isChecked: false,
      })),
    },
    {
      type: 'signatures',
      labels: [t('swimming.certificate.teacherSignature'), t('swimming.certificate.headSignature')],
    },
  ];
}

/** Builds one page for each of the `candidates` who has all ten steps. */
export function buildCertificates(
  classRow: ClassRow,
  candidates: Candidate[],
  locale: Locale,
): Report {
  const classLabel = [classRow.name, classRow.schoolYear].filter(Boolean).join(' · ');
  const sections = candidates.flatMap((candidate): ReportSection[] => {
    const date = getCertificateDate(candidate.steps);
    if (date === null) return [];
    return [
      {
        layout: 'certificate',
        subtitle: classLabel,
        blocks: buildCertificateBlocks(candidate, date, locale),
      },
    ];
  });
  return {
    title: locale.t('swimming.certificate.title'),
    // The report's subtitle names the PDF file.
    subtitle: candidates.length === 1 ? candidates[0]?.name : classLabel,
    language: locale.language,
    sections,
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
