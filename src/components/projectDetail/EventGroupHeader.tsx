import { router } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SectionLabel } from '@/components/SectionLabel';
import { Touchable } from '@/components/Touchable';
import type { EventGroup } from '@/logic/eventGroups';
import { createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

export function EventGroupHeader({ projectId, group }: { projectId: string; group: EventGroup }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const groupName = group.name || t('projects.detail.unnamedGroup');

  function openRanking() {
    router.navigate({ pathname: '/projects/[projectId]/ranking', params: { projectId, group: group.key } });
  }

  return (
    <View style={styles.header}>
      <View style={styles.accentBar} />
      <SectionLabel numberOfLines={2} style={styles.name}>
        {groupName}
      </SectionLabel>
      <Touchable
        aria-label={`${t('projects.detail.ranking')}, ${groupName}`}
        onPress={openRanking}
        style={styles.rankingButton}
        testID="open-ranking"
      >
        <ListOrdered size={16} color={colors.textPrimary} />
        <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
          {t('projects.detail.ranking')}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
  accentBar: { width: 4, height: 16, borderRadius: RADIUS.pill, backgroundColor: colors.accentFill },
  name: { flex: 1, minWidth: 0 },
  rankingButton: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
