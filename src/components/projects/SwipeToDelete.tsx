import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

interface SwipeToDeleteProps {
  /** A list reuses the row for other items. The row closes when this changes. */
  itemId: string;
  onDelete(): void;
  children(isSwiped: boolean): ReactNode;
}

/** A list row that reveals a delete button when it is swiped left. */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedItemId, setSwipedItemId] = useState<string>();
  const isSwiped = swipedItemId !== undefined;

  useEffect(() => {
    if (isSwiped && swipedItemId !== itemId) swipeableRef.current?.close();
  }, [isSwiped, swipedItemId, itemId]);

  function handleDeletePress() {
    swipeableRef.current?.close();
    onDelete();
  }

  const renderDeleteButton = () => (
    <View aria-hidden={!isSwiped} style={styles.actions}>
      <Touchable
        aria-label={t('common.delete')}
        tabIndex={isSwiped ? 0 : -1}
        onPress={handleDeletePress}
        style={styles.deleteButton}
        testID="swipe-delete"
      >
        <Trash size={22} color={colors.background} />
        <AppText variant="captionStrong" color="background" maxFontSizeMultiplier={1.3}>
          {t('common.delete')}
        </AppText>
      </Touchable>
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setSwipedItemId(itemId)}
      onSwipeableWillOpen={() => setSwipedItemId(itemId)}
      onSwipeableClose={() => setSwipedItemId(undefined)}
      containerStyle={styles.row}
      childrenContainerStyle={styles.content}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { marginBottom: SPACING.md },
  content: { paddingHorizontal: SPACING.lg },
  actions: { paddingRight: SPACING.lg },
  deleteButton: {
    flex: 1,
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.danger,
    borderRadius: RADIUS.card,
  },
}));
