import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Touchable } from '@/components/Touchable';
import { getProjectPath } from '@/hooks/navigation';
import { useSetting } from '@/hooks/useSetting';
import { formatDate } from '@/i18n/dates';
import type { ProjectSummary } from '@/logic/projectSummary';
import { useColors } from '@/theme/ColorSchemeContext';
import { SPACING } from '@/theme/metrics';

interface ProjectCardProps {
  summary: ProjectSummary;
  /** A swiped card ignores presses, so that the end of the swipe does not open the project. */
  isSwiped: boolean;
  onOpenMenu(): void;
}

export function ProjectCard({ summary, isSwiped, onOpenMenu }: ProjectCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { project, raceCounts } = summary;
  const dateText = formatDate(project.date, useSetting('language'), 'short');
  const raceCountText = t('projects.raceCount', { count: raceCounts.total });
  const reviewedText = raceCounts.total > 0 && t('projects.reviewedCount', { count: raceCounts.reviewed });

  return (
    <Card>
      <Touchable
        aria-label={[project.name, dateText, project.venue, raceCountText, reviewedText]
          .filter(Boolean)
          .join(', ')}
        onPress={isSwiped ? undefined : () => router.navigate(getProjectPath(project.id))}
        style={styles.content}
        testID="project-row"
      >
        <AppText variant="numberSmall" color="accentText">
          {dateText}
        </AppText>
        <AppText variant="heading" numberOfLines={2} style={styles.name}>
          {project.name}
        </AppText>
        {project.venue !== undefined && (
          <View style={styles.venue}>
            <View>
              <MapPin size={14} color={colors.textSecondary} />
            </View>
            <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.shrinking}>
              {project.venue}
            </AppText>
          </View>
        )}
        <View style={styles.progress}>
          <ProgressBar
            fraction={raceCounts.reviewed / Math.max(raceCounts.total, 1)}
            color="success"
            style={styles.progressBar}
          />
          <AppText variant="caption" color="textSecondary" style={styles.shrinking}>
            <AppText variant="captionStrong">{raceCountText}</AppText>
            {reviewedText && ` · ${reviewedText}`}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={t('projects.actionsFor', { name: project.name })}
        variant="plain"
        color="textSecondary"
        onPress={isSwiped ? undefined : onOpenMenu}
        style={styles.menuButton}
        testID="open-project-menu"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, padding: SPACING.lg },
  name: { paddingRight: SPACING.xl },
  venue: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.sm },
  progressBar: { flex: 1, minWidth: 48 },
  menuButton: { position: 'absolute', top: 2, right: 0 },
});
