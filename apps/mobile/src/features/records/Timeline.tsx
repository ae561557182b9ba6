import type { StudentRow } from '@chalkline/api';
import { formatStudentName, sortByCreation, type ResultTool } from '@chalkline/domain';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup, Column, EmptyState, ListCardItem } from '@/components/ui';
import { useToday } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import { useChildRows } from '@/hooks/useRows';
import { spacing } from '@/theme';
import { findResultDefinition, RESULT_DEFINITIONS, TOOLS } from '@/tools/registry';
import { TimelineRow } from './TimelineRow';
import { useResultMenu } from './useResultMenu';

interface TimelineProps {
  student: StudentRow;
  /** Scrolls with the list, above the filter. */
  children: ReactNode;
}

/**
 * A student's Results, newest first, with a filter by tool. The tools' own sections follow the
 * whole list, and a filter brings its tool's section to the top.
 */
export function Timeline({ student, children }: TimelineProps): ReactElement {
  const locale = useLocale();
  const today = useToday();
  const results = useChildRows('result', student.id);
  const openResultMenu = useResultMenu(student);
  const [selectedTool, setSelectedTool] = useState<ResultTool | null>(null);
  const { t } = locale;

  const filterOptions = RESULT_DEFINITIONS.filter(({ tool }) =>
    results.some((result) => result.tool === tool),
  ).map((definition) => ({ value: definition.tool, label: definition.getName(locale) }));
  // Deleting a tool's last Result removes its option, which clears the filter.
  const activeTool = filterOptions.find(({ value }) => value === selectedTool)?.value ?? null;
  const items = sortByCreation(results)
    .reverse()
    .filter((result) => activeTool === null || result.tool === activeTool)
    .flatMap((result) => {
      const definition = findResultDefinition(result.tool);
      return definition ? [{ result, definition }] : [];
    });

  const sections = TOOLS.filter(
    ({ result }) => activeTool === null || result?.tool === activeTool,
  ).map(
    ({ id, StudentSection }) =>
      StudentSection && <StudentSection key={id} studentId={student.id} />,
  );

  return (
    <View style={styles.container}>
      <FlashList
        data={items}
        keyExtractor={({ result }) => result.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column style={styles.header}>
            {children}
            {filterOptions.length > 0 && (
              <ChipGroup
                isScrollable
                label={t('records.filter')}
                options={[{ value: null, label: t('records.all') }, ...filterOptions]}
                value={activeTool}
                onChange={setSelectedTool}
              />
            )}
            {activeTool !== null && sections}
          </Column>
        }
        ListFooterComponent={
          <Column style={styles.footer}>{activeTool === null && sections}</Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="folder-open-outline"
            title={t('records.noResultsTitle')}
            message={t('records.noResultsMessage', { name: formatStudentName(student) })}
          />
        }
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
            <TimelineRow {...item} today={today} onPress={openResultMenu} />
          </ListCardItem>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list spans the screen's padding, under which the filter scrolls.
  container: { flex: 1, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.md },
  header: { paddingBottom: spacing.md },
});
