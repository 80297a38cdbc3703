import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { navigateBack } from '@/hooks/navigation';
import { useServices } from '@/services/ServicesContext';
import { SPACING } from '@/theme/metrics';

import { AppSection } from './AppSection';
import { FinishLineSection } from './FinishLineSection';
import { ReviewSection } from './ReviewSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} onBack={() => navigateBack('/')} />
      <ScrollView contentContainerStyle={styles.content}>
        <FinishLineSection />
        <ReviewSection />
        <AppSection />
        <View style={styles.about}>
          <Logo size={28} />
          <AppText variant="captionStrong">
            {t('settings.version', { version: system.getAppVersion() })}
          </AppText>
          <AppText variant="small" color="textSecondary" style={styles.centered}>
            {t('settings.privacy')}
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  about: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.sm },
  centered: { textAlign: 'center' },
});
