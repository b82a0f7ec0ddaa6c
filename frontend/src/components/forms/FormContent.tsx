import { createContext, type ReactNode, useCallback, useRef } from 'react';
import { type ScrollView, View } from 'react-native';
import { spacing } from '../../theme';
import { ScrollContent } from '../ui';

/** An invalid field passes its view to this function, which changes with each submit. */
export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);

/** A form's fields. Scrolls to the first invalid one after each submit. */
export function FormContent({
  submitCount,
  children,
}: {
  submitCount: number;
  children: ReactNode;
}) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const handledSubmitCount = useRef(0);

  const scrollToField = useCallback(
    (field: View) => {
      if (handledSubmitCount.current === submitCount || !contentRef.current) return;
      handledSubmitCount.current = submitCount;
      field.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
    },
    [submitCount],
  );

  return (
    <ScrollContent ref={scrollRef}>
      <View ref={contentRef} collapsable={false} style={{ gap: spacing.sm }}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </ScrollContent>
  );
}
