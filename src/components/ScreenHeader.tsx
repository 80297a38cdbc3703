import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A longer title takes the smaller size, so that more of it fits. */
const MAX_LARGE_TITLE_LENGTH = 18;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack(): void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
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
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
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
