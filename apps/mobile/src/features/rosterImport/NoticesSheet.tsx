import type { RosterNotice } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { Sheet } from '@/components/sheets';
import { Column, ListRow, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { Locale } from '@/locales';

const MAX_SHOWN_COUNT = 100;

/** "2 lines skipped · 1 value not understood" */
export function summarizeNotices(notices: readonly RosterNotice[], t: Locale['t']): string {
  const valueCount = notices.filter(({ cause }) => cause === 'sex' || cause === 'birthDate').length;
  const lineCount = notices.length - valueCount;
  const parts = [
    lineCount > 0 && t('rosterImport.notices.lineCount', { count: lineCount }),
    valueCount > 0 && t('rosterImport.notices.valueCount', { count: valueCount }),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function NoticesSheet({ notices }: { notices: readonly RosterNotice[] }): ReactElement {
  const { t } = useLocale();
  return (
    <Sheet title={t('rosterImport.notices.title')} message={t('rosterImport.notices.message')}>
      <Column gap="none">
        {notices.slice(0, MAX_SHOWN_COUNT).map(({ sheetName, lineNumber, cause, text }, index) => {
          const details = [
            sheetName,
            t('rosterImport.notices.line', { number: lineNumber }),
            t(`rosterImport.notices.causes.${cause}`),
          ];
          return (
            <ListRow key={index} title={text} subtitle={details.filter(Boolean).join(' · ')} />
          );
        })}
      </Column>
      {notices.length > MAX_SHOWN_COUNT && (
        <Text color="textSecondary">
          {t('rosterImport.notices.more', { remaining: notices.length - MAX_SHOWN_COUNT })}
        </Text>
      )}
    </Sheet>
  );
}
