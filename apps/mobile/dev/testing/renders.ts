import { screen } from '@testing-library/react-native';

function listViews(): ReturnType<typeof screen.container.queryAll> {
  return screen.container.queryAll(() => true);
}

/**
 * Returns the distinct labels and texts of the views that React rendered during `action`, on the
 * screens below the current one too. A view that React skips keeps its props object.
 */
export async function listRenderedLabels(action: () => Promise<unknown>): Promise<string[]> {
  const previousProps = new Set(listViews().map((view) => view.props));
  await action();
  const labels = listViews()
    .filter((view) => !previousProps.has(view.props))
    .flatMap(({ props, children }) => [props.accessibilityLabel, ...children])
    .filter((label) => typeof label === 'string');
  return [...new Set(labels)];
}
