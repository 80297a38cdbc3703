import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SectionLabel } from '@/components/SectionLabel';
import { Touchable } from '@/components/Touchable';
import { useSetting } from '@/hooks/useSetting';
import { formatDateTime } from '@/i18n/dates';
import type { ReviewSession } from '@/logic/types';
import { createThemedStyles } from '@/theme/ColorSchemeContext';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

const COLLAPSED_SESSION_COUNT = 5;

/** Newest first. */
export function ReviewHistory({ sessions }: { sessions: readonly ReviewSession[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useSetting('language');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSessions = (isExpanded ? [...sessions] : sessions.slice(-COLLAPSED_SESSION_COUNT)).reverse();

  return (
    <View style={styles.section} testID="review-history">
      <SectionLabel>{t('results.history.title')}</SectionLabel>
      <Card>
        {sessions.length === 0 && (
          <View style={styles.row}>
            <AppText variant="caption" color="textSecondary">
              {t('results.history.empty')}
            </AppText>
          </View>
        )}
        {visibleSessions.map(({ id, openedAt, marksChanged }, index) => (
          <View key={id} accessible style={[styles.row, index > 0 && styles.divided]} testID="review-session">
            <AppText variant="caption">{formatDateTime(openedAt, language)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {marksChanged === 0
                ? t('results.history.noChanges')
                : t('results.history.marksChanged', { count: marksChanged })}
            </AppText>
          </View>
        ))}
        {visibleSessions.length < sessions.length && (
          <Touchable onPress={() => setIsExpanded(true)} style={[styles.row, styles.divided]}>
            <AppText variant="captionStrong" color="accentText">
              {t('results.history.showAll', { sessionCount: sessions.length })}
            </AppText>
          </Touchable>
        )}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: SPACING.sm, paddingTop: SPACING.xs },
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  divided: { borderTopWidth: 1, borderColor: colors.border },
}));
