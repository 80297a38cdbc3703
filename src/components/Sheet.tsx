import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  type ModalProps,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useIsWindowShort } from '@/hooks/useIsWindowShort';
import { BACKDROP_COLOR } from '@/theme/colors';
import { createThemedStyles } from '@/theme/ColorSchemeContext';
import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ToastHost } from './ToastHost';

/** Without these, iOS rotates the screen to portrait while a modal is open. */
const SUPPORTED_ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

interface SheetProps {
  isOpen: boolean;
  /** Adds a header with a close button. */
  title?: string;
  /** Called for the close button, the backdrop and Android Back. */
  onClose(): void;
  /** Called once the sheet has left the screen, when iOS can present another. */
  onDismissed?(): void;
  /** Stays visible below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ isOpen, title, onClose, onDismissed, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isWindowShort = useIsWindowShort();
  const isKeyboardVisible = useIsKeyboardVisible();
  // Above a landscape keyboard there is room for one field and the footer only.
  const isHeaderVisible = title !== undefined && !(isWindowShort && isKeyboardVisible);
  useAndroidDismissal(isOpen, onDismissed);

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={SUPPORTED_ORIENTATIONS}
      onRequestClose={onClose}
      onDismiss={onDismissed}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + SPACING.sm }]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            { paddingBottom: isKeyboardVisible ? SPACING.sm : Math.max(insets.bottom, SPACING.lg) },
          ]}
        >
          {isHeaderVisible && (
            <View style={styles.header}>
              <AppText variant="heading" role="heading" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              <IconButton
                icon={X}
                label={t('common.close')}
                variant="plain"
                color="textSecondary"
                onPress={onClose}
                testID="close-sheet"
              />
            </View>
          )}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer !== undefined && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      {/* A modal covers the app's own toast host. */}
      {isOpen && <ToastHost />}
    </Modal>
  );
}

/** Android removes a modal at once and never calls `onDismiss`. */
function useAndroidDismissal(isOpen: boolean, onDismissed: SheetProps['onDismissed']): void {
  const wasOpenRef = useRef(false);
  const notifyDismissed = useEffectEvent(() => onDismissed?.());
  useEffect(() => {
    if (Platform.OS === 'android' && wasOpenRef.current && !isOpen) notifyDismissed();
    wasOpenRef.current = isOpen;
  }, [isOpen]);
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: BACKDROP_COLOR },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    paddingTop: SPACING.md,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 20, paddingRight: SPACING.sm },
  title: { flex: 1 },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.lg, paddingHorizontal: 20, paddingTop: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: 20, paddingTop: SPACING.lg },
}));
