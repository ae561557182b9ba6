import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

/** Leaves room for the hint or the error below an input. */
const INPUT_BOTTOM_MARGIN = 48;

type FormScrollViewProps = Pick<ScrollViewProps, 'children' | 'contentContainerStyle'>;

/** A ScrollView that reveals its focused input once the keyboard has reduced its height. */
export function FormScrollView(props: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewport = useRef({ offsetY: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      const content = scrollView?.getInnerViewRef();
      if (!scrollView || !content) return;
      // The callback does not run when the input is outside `content`.
      TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, top, _width, height) => {
        const bottom = top + height + INPUT_BOTTOM_MARGIN;
        const y = Math.min(top, bottom - viewport.current.height);
        if (y > viewport.current.offsetY) scrollView.scrollTo({ y });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewport.current.offsetY = nativeEvent.contentOffset.y;
      }}
    />
  );
}
