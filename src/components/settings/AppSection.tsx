import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionMenu } from '@/components/ActionMenu';
import { AppText } from '@/components/AppText';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Touchable } from '@/components/Touchable';
import { useEditableSetting } from '@/hooks/settings/useEditableSetting';
import { APPEARANCES, LANGUAGES } from '@/logic/constants';
import type { Language } from '@/logic/types';
import { useColors } from '@/theme/ColorSchemeContext';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { SettingRow, SettingsSection } from './SettingsSection';

/** Never translated, so that a user finds their language whichever one is showing. */
const NATIVE_LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español', de: 'Deutsch' };

export function AppSection() {
  const { t } = useTranslation();
  const colors = useColors();
  const [language, changeLanguage] = useEditableSetting('language');
  const [appearance, changeAppearance] = useEditableSetting('appearance');
  const [isLanguageListOpen, setIsLanguageListOpen] = useState(false);
  return (
    <>
      <SettingsSection title={t('settings.app')}>
        <Touchable
          aria-label={`${t('settings.language')}, ${NATIVE_LANGUAGE_NAMES[language]}`}
          onPress={() => setIsLanguageListOpen(true)}
          style={styles.languageButton}
          testID="open-language-list"
        >
          <SettingRow label={t('settings.language')}>
            <AppText color="textSecondary">{NATIVE_LANGUAGE_NAMES[language]}</AppText>
            <ChevronRight size={18} color={colors.textSecondary} />
          </SettingRow>
        </Touchable>
        <SettingRow label={t('settings.appearance.label')} />
        <SegmentedControl
          label={t('settings.appearance.label')}
          segments={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearance.${value}`),
            testID: `appearance-${value}`,
          }))}
          value={appearance}
          onChange={changeAppearance}
        />
      </SettingsSection>
      <ActionMenu
        isOpen={isLanguageListOpen}
        title={t('settings.language')}
        onClose={() => setIsLanguageListOpen(false)}
        actions={LANGUAGES.map((value) => ({
          label: NATIVE_LANGUAGE_NAMES[value],
          isSelected: value === language,
          testID: `language-${value}`,
          onSelect: () => changeLanguage(value),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  languageButton: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.xs,
  },
});
