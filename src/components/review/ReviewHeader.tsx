import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { getProjectPath, getRacePath, navigateBack } from '@/hooks/navigation';
import { getMarkingProgress } from '@/logic/results';
import type { RecordedRace } from '@/logic/types';
import { SPACING } from '@/theme/metrics';

interface HeaderProps {
  race: RecordedRace;
  onOpenMenu(): void;
}

type ButtonVariant = 'plain' | 'overlay';

function BackButton({ race, variant }: { race: RecordedRace; variant: ButtonVariant }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      variant={variant}
      onPress={() => navigateBack(getProjectPath(race.projectId))}
      testID="go-back"
    />
  );
}

function HeaderActions({ race, variant, onOpenMenu }: HeaderProps & { variant: ButtonVariant }) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('common.moreActions')}
        variant={variant}
        onPress={onOpenMenu}
        testID="open-review-menu"
      />
      <Button
        label={t('review.results')}
        isCompact
        onPress={() => router.navigate(getRacePath(race.id, 'results'))}
        testID="open-results"
      />
    </>
  );
}

/** Shorter than `ScreenHeader`, with a smaller title, to leave room for two actions and for the picture. */
export function ReviewHeader({ race, hasActions, onOpenMenu }: HeaderProps & { hasActions: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <BackButton race={race} variant="plain" />
      <View style={styles.titles}>
        <AppText
          variant="heading"
          role="heading"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.1}
        >
          {race.eventName}
        </AppText>
        <AppText variant="small" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {t('review.progress', { fps: race.fps, ...getMarkingProgress(race) })}
        </AppText>
      </View>
      {hasActions && <HeaderActions race={race} variant="plain" onOpenMenu={onOpenMenu} />}
    </View>
  );
}

/** The header's buttons along the top of the picture, for a phone in landscape. */
export function OverlayHeader({ race, onOpenMenu }: HeaderProps) {
  return (
    <View style={styles.overlay}>
      <BackButton race={race} variant="overlay" />
      <View style={styles.spacer} />
      <HeaderActions race={race} variant="overlay" onOpenMenu={onOpenMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: 62, flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  titles: { flex: 1 },
  overlay: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  spacer: { marginRight: 'auto' },
});
