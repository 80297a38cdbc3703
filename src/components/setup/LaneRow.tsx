import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { FieldError } from '@/components/FieldError';
import { LaneChip } from '@/components/LaneChip';
import { BareTextInput } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { formatTextError } from '@/i18n/formatTextError';
import { MAX_NAME_LENGTH } from '@/logic/constants';
import { getAthleteNameError } from '@/logic/raceForm';
import { createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

interface LaneRowProps {
  lane: number;
  initialName: string;
  isEmpty: boolean;
  isMovable: boolean;
  inputRef: Ref<TextInput>;
  onChangeName(name: string): void;
  onFocus(): void;
  /** Called for Return. Undefined on the last lane, where Return closes the keyboard. */
  onNext?(): void;
  onPressLane(): void;
}

export function LaneRow({
  lane,
  initialName,
  isEmpty,
  isMovable,
  inputRef,
  onChangeName,
  onFocus,
  onNext,
  onPressLane,
}: LaneRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  // `Sortable.Grid` passes new props one commit late. A `value` that late makes the input restore its previous
  // text after each key, which moves the caret and cancels IME composition.
  const [name, setName] = useState(initialName);
  const [isFocused, setIsFocused] = useState(false);
  const errorMessage = formatTextError(getAthleteNameError(name), MAX_NAME_LENGTH, t);

  return (
    <View style={styles.field}>
      <View style={[styles.row, isFocused && styles.focused, errorMessage !== undefined && styles.invalid]}>
        <Touchable
          aria-label={t('setup.moveLane', { lane })}
          onPress={onPressLane}
          style={styles.control}
          testID={`move-lane-${lane}`}
        >
          <LaneChip lane={lane} />
        </Touchable>
        <BareTextInput
          ref={inputRef}
          testID={`athlete-name-${lane}`}
          aria-label={t('setup.athleteName', { lane })}
          placeholder={isEmpty ? t('setup.emptyLane') : t('common.lane', { lane })}
          value={name}
          onChangeText={(text) => {
            setName(text);
            onChangeName(text);
          }}
          onFocus={() => {
            setIsFocused(true);
            onFocus();
          }}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={onNext}
          returnKeyType={onNext ? 'next' : 'done'}
          submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
          autoCapitalize="words"
          autoCorrect={false}
          style={styles.input}
        />
        {isMovable && (
          <Sortable.Handle>
            {/* The lane button is the screen reader's way to move a name. */}
            <View aria-hidden style={styles.control} testID={`drag-lane-${lane}`}>
              <GripVertical size={20} color={colors.textSecondary} />
            </View>
          </Sortable.Handle>
        )}
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
  control: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: { flex: 1, minWidth: 0 },
}));
