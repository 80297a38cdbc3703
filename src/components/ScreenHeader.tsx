import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useIsWindowShort } from '@/hooks/useIsWindowShort';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Estimates for deciding whether a title fits at the large size. */
const LARGE_CHARACTER_WIDTH = 14;
const BUTTONS_WIDTH = 130;
const MAX_TITLE_SCALE = 1.15;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack(): void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const largeTitleWidth = title.length * LARGE_CHARACTER_WIDTH * Math.min(fontScale, MAX_TITLE_SCALE);
  const isTitleLong = largeTitleWidth > Math.min(width, MAX_CONTENT_WIDTH) - BUTTONS_WIDTH;
  const isWindowShort = useIsWindowShort();
  const isKeyboardVisible = useIsKeyboardVisible();
  // Above a landscape keyboard there is room for one field and its action only.
  if (isWindowShort && isKeyboardVisible) return null;

  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        variant="plain"
        onPress={onBack}
        testID="go-back"
      />
      <View style={styles.titles}>
        <AppText
          variant={isTitleLong ? 'heading' : 'title'}
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
});
