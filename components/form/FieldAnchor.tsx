import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { useRecordForm } from './RecordFormContext';

interface FieldAnchorProps {
  ref: Ref<{ focus: () => void }>;
  children: ReactNode;
}

/** react-hook-form focuses the first invalid field. For a field without text input, that scrolls to it. */
export function FieldAnchor({ ref, children }: FieldAnchorProps): ReactElement {
  const { scrollToField } = useRecordForm();
  const viewRef = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    focus: () => {
      if (viewRef.current) {
        scrollToField(viewRef.current);
      }
    },
  }));

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
