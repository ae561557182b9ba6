import type { ClassRow, SwimStepRow } from '@chalkline/api';
import { getCertificateDate } from '@chalkline/domain';
import type { Report, ReportBlock, ReportSection } from '@chalkline/reports';
import type { Locale } from '@/locales';
import { buildStepChecklist } from './swimmingReports';

const ATTESTATIONS = ['continuous', 'alert', 'rules', 'limits'] as const;

const FIELDS = ['fullName', 'birthDate', 'school', 'issueDate'] as const;

interface Candidate {
  name: string;
  steps: readonly SwimStepRow[];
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
