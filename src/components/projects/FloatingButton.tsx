import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/Button';
import { applyOpacity } from '@/theme/colors';
import { createThemedStyles } from '@/theme/ColorSchemeContext';
import { SPACING } from '@/theme/metrics';

const BUTTON_HEIGHT = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_INSET = BUTTON_HEIGHT + 2 * SPACING.lg;

interface FloatingButtonProps {
  label: string;
  testID: string;
  onPress(): void;
}

/** Adds an item to the list that it floats over. */
export function FloatingButton(buttonProps: FloatingButtonProps) {
  const styles = useStyles();
  return <Button {...buttonProps} icon={Plus} style={styles.button} />;
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    minHeight: BUTTON_HEIGHT,
    boxShadow: `0 6px 24px ${applyOpacity(colors.accentFill, 0.3)}`,
  },
}));
