import { useEffect } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** Unlike the preset's mock, it calls `onDismiss` on iOS once it is hidden, as the phone does. */
export default function Modal({ visible = true, onDismiss, ...props }: ModalProps) {
  useEffect(() => {
    if (!visible && Platform.OS === 'ios') onDismiss?.();
  }, [visible, onDismiss]);
  return visible ? <View {...props} /> : null;
}
