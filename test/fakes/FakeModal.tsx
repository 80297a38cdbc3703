import { useEffect, useEffectEvent, useRef } from 'react';
import { type ModalProps, Platform, View } from 'react-native';

/** Like the native modal, and unlike the preset's mock, it calls `onDismiss` on iOS after it is hidden. */
export function FakeModal({ visible, onDismiss, children }: ModalProps) {
  const wasVisibleRef = useRef(false);
  const notifyDismissed = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisibleRef.current && !visible) notifyDismissed();
    wasVisibleRef.current = Boolean(visible);
  }, [visible]);
  return visible ? <View>{children}</View> : null;
}
