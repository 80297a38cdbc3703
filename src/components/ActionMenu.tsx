import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsWindowShort } from '@/hooks/useIsWindowShort';
import { useSheetSelection } from '@/hooks/useSheetSelection';
import { createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

/** A short window shows this many rows without scrolling. A longer menu takes two columns there. */
const MAX_SHORT_WINDOW_ROW_COUNT = 4;

export interface MenuAction {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Set it on every action of a menu that selects one value. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  testID?: string;
  /** Runs after `onClose`, once the menu has left the screen. */
  onSelect(): void;
}

interface ActionMenuProps {
  isOpen: boolean;
  title: string;
  actions: readonly MenuAction[];
  onClose(): void;
}

/** Keep it mounted while it closes, or the selected action never runs. */
export function ActionMenu({ isOpen, title, actions, onClose }: ActionMenuProps) {
  const { t } = useTranslation();
  const { selectAction, runSelectedAction } = useSheetSelection(onClose);
  const styles = useStyles();
  const hasTwoColumns = useIsWindowShort() && actions.length > MAX_SHORT_WINDOW_ROW_COUNT;
  // Cancel lifts a destructive row above the position of its confirmation's buttons, so a double tap cannot confirm.
  const footer = actions.some(({ isDestructive }) => isDestructive) ? (
    <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
  ) : undefined;
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose} onDismissed={runSelectedAction} footer={footer}>
      <View style={hasTwoColumns && styles.columns}>
        {actions.map((action) => (
          <View key={action.label} style={hasTwoColumns && styles.column}>
            <ActionRow action={action} onPress={() => selectAction(action.onSelect)} />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

function ActionRow({ action, onPress }: { action: MenuAction; onPress(): void }) {
  const styles = useStyles();
  const colors = useColors();
  const { label, description, icon: Icon, isSelected, isDestructive, isDisabled, testID } = action;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      disabled={isDisabled}
      testID={testID}
      onPress={onPress}
      style={styles.row}
    >
      {Icon && (
        <View style={styles.iconTile}>
          <Icon size={20} color={isDestructive ? colors.danger : colors.accentText} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'textPrimary'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {isSelected && <Check size={22} color={colors.accentText} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: '50%', justifyContent: 'center', paddingRight: SPACING.md },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { flex: 1 },
}));
