import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsWindowShort } from '@/hooks/useIsWindowShort';
import { useSheetSelection } from '@/hooks/useSheetSelection';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconMedallion } from './IconMedallion';
import { Sheet } from './Sheet';

interface DialogProps {
  isOpen: boolean;
  icon: LucideIcon;
  /** `danger` also makes the confirm button destructive. */
  color?: ColorName;
  title: string;
  message: string;
  /** `onConfirm` runs after `onClose`, once the dialog has left the screen. Omit it for a plain notice. */
  action?: { label: string; onConfirm(): void };
  /** Defaults to Cancel beside an action, and to Close otherwise. */
  closeLabel?: string;
  onClose(): void;
  onDismissed?(): void;
}

/** A confirmation or a notice. Keep it mounted while it closes, or its action never runs. */
export function Dialog({
  isOpen,
  icon,
  color,
  title,
  message,
  action,
  closeLabel,
  onClose,
  onDismissed,
}: DialogProps) {
  const { t } = useTranslation();
  const isWindowShort = useIsWindowShort();
  const { selectAction, runSelectedAction } = useSheetSelection(onClose);

  function handleDismissed() {
    runSelectedAction();
    onDismissed?.();
  }

  const buttons = (
    <View style={styles.buttons}>
      <Button
        label={closeLabel ?? t(action ? 'common.cancel' : 'common.close')}
        variant="secondary"
        onPress={onClose}
        style={styles.button}
        testID="close-dialog"
      />
      {action && (
        <Button
          label={action.label}
          variant={color === 'danger' ? 'danger' : 'primary'}
          onPress={() => selectAction(action.onConfirm)}
          style={styles.button}
          testID="confirm-dialog"
        />
      )}
    </View>
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} onDismissed={handleDismissed} footer={buttons}>
      {!isWindowShort && <IconMedallion icon={icon} color={color} iconSize={24} />}
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" style={styles.centered}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.centered}>
          {message}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  centered: { textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
