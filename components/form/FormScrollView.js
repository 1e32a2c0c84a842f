// The scroll view of a form. It brings the first invalid field to its top, where neither the footer
// nor the keyboard covers the error.
import { createContext, useContext, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useController } from 'react-hook-form';
import { CONTENT_COLUMN, GAP } from '../../constants/layout';

const LABEL_CLEARANCE = 56;

const ScrollToFieldContext = createContext(null);

export function FormScrollView({ children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  function scrollToField(element) {
    element.measureLayout(contentRef.current, (x, y) =>
      scrollRef.current.scrollTo({ y: Math.max(0, y - LABEL_CLEARANCE) }),
    );
  }

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </ScrollView>
  );
}

/**
 * Returns `{ value, error, onChange, onBlur, ref }`. An error scrolls to the element of `ref`.
 * The field `dependentName` is validated again whenever this one is.
 */
export function useFormField(name, dependentName) {
  const { field, fieldState } = useController({ name, rules: { deps: dependentName } });
  const scrollToField = useContext(ScrollToFieldContext);

  function registerElement(element) {
    if (!element) return;
    // The form calls `focus` on its first invalid field.
    field.ref({
      focus() {
        element.focus();
        scrollToField(element);
      },
    });
  }

  return { ...field, error: fieldState.error?.message, ref: registerElement };
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: GAP },
});
