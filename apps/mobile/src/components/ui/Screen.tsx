import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing } from '@/theme';
import { Row } from './Flex';
import { FormScrollView } from './FormScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const TAB_EDGES: Edge[] = ['top', 'left', 'right'];
const STACK_EDGES: Edge[] = [...TAB_EDGES, 'bottom'];

/** Rendered below the header of every Screen, where it covers nothing. */
export const ScreenAccessoryContext = createContext<ReactNode>(null);

function ScreenAccessory(): ReactNode {
  return use(ScreenAccessoryContext);
}

export interface ScreenProps extends Partial<ScreenHeaderProps> {
  children: ReactNode;
  /** Buttons pinned in one row above the safe area and the keyboard. */
  footer?: ReactNode;
  /** False when the content fills the height and scrolls by itself. */
  isScrollable?: boolean;
  /** Uses a tablet's whole width, for grids and tables. */
  isWide?: boolean;
}

export function Screen({
  children,
  footer,
  isScrollable = true,
  isWide,
  title,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const column = [styles.column, !isWide && styles.narrow];
  return (
    <SafeAreaView edges={headerProps.isTab ? TAB_EDGES : STACK_EDGES} style={styles.screen}>
      {title !== undefined && (
        <View style={[column, styles.header]}>
          <ScreenHeader title={title} {...headerProps} />
        </View>
      )}
      <View style={column}>
        <ScreenAccessory />
      </View>
      {isScrollable ? (
        <FormScrollView contentContainerStyle={[column, styles.scrollContent]}>
          {children}
        </FormScrollView>
      ) : (
        <View style={[column, styles.fixedContent, !footer && styles.bottomPadding]}>
          {children}
        </View>
      )}
      {footer && (
        <Row align="stretch" style={[column, styles.footer]}>
          {footer}
        </Row>
      )}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg },
  narrow: { maxWidth: sizes.contentMaxWidth },
  header: { paddingVertical: spacing.md },
  scrollContent: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
  fixedContent: { flex: 1, gap: spacing.md },
  bottomPadding: { paddingBottom: spacing.md },
  footer: { paddingVertical: spacing.md },
}));
