import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createStore, useStore } from 'zustand';

import { hideToast, type ToastKind, toastStore } from '@/hooks/showToast';
import type { ColorName } from '@/theme/colors';
import { createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from './AppText';

const APPEARANCES: Record<ToastKind, { icon: LucideIcon; color: ColorName }> = {
  success: { icon: CircleCheck, color: 'success' },
  info: { icon: Info, color: 'accentText' },
  error: { icon: CircleAlert, color: 'danger' },
};

function ToastCard({ kind, message, isVisible }: { kind: ToastKind; message?: string; isVisible: boolean }) {
  const styles = useStyles();
  const { icon: Icon, color } = APPEARANCES[kind];
  const tint = useColors()[color];

  useEffect(() => {
    if (isVisible && message) AccessibilityInfo.announceForAccessibility(message);
  }, [isVisible, message]);

  // The library keeps a hidden toast mounted, just outside the screen.
  if (!isVisible) return null;
  return (
    <View accessible role="alert" style={[styles.card, { borderColor: tint }]}>
      <Icon size={20} color={tint} />
      <AppText variant="captionStrong" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => <ToastCard kind="success" message={text1} isVisible={isVisible} />,
  info: ({ text1, isVisible }) => <ToastCard kind="info" message={text1} isVisible={isVisible} />,
  error: ({ text1, isVisible }) => <ToastCard kind="error" message={text1} isVisible={isVisible} />,
};

/** The mounted hosts, in mount order. */
const hostStore = createStore<{ hostIds: string[] }>(() => ({ hostIds: [] }));

function registerHost(hostId: string): void {
  hostStore.setState({ hostIds: [...hostStore.getState().hostIds, hostId] });
}

function unregisterHost(hostId: string): void {
  const hostIds = hostStore.getState().hostIds.filter((id) => id !== hostId);
  hostStore.setState({ hostIds });
  if (hostIds.length === 0) hideToast();
}

function CurrentToast() {
  const insets = useSafeAreaInsets();
  const { toast } = useStore(toastStore);

  useEffect(() => {
    if (toast) Toast.show({ type: toast.kind, text1: toast.text, autoHide: false });
    else Toast.hide();
  }, [toast]);

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} />;
}

/**
 * The app and each open sheet mount a host, and only the newest renders the toast. With several `Toast`
 * elements, the library would select the one that rendered last, which can lie behind a modal.
 */
export function ToastHost() {
  const hostId = useId();
  const isTopmost = useStore(hostStore, ({ hostIds }) => hostIds.at(-1) === hostId);

  useEffect(() => {
    registerHost(hostId);
    return () => unregisterHost(hostId);
  }, [hostId]);

  return isTopmost && <CurrentToast />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    maxWidth: 480,
    minHeight: 52,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.surfaceRaised,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    // A toast lies over controls, and must not take the next tap from them.
    pointerEvents: 'none',
    boxShadow: '0 6px 20px #00000055',
  },
  message: { flexShrink: 1 },
}));
