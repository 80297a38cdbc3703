import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ToolButton } from '@/components/ToolButton';
import type { RaceExport } from '@/hooks/results/useRaceExport';
import { useAppStores } from '@/hooks/useAppStores';
import { useNextHeat } from '@/hooks/useNextHeat';
import { markRaceReviewed } from '@/logic/resultEdits';
import type { RecordedRace } from '@/logic/types';
import { saveVideo, sharePdf } from '@/report/exportActions';
import { useServices } from '@/services/ServicesContext';
import { applyOpacity } from '@/theme/colors';
import { createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

import { ExportProblemDialog } from './ExportProblemDialog';
import { ExportProgressCard } from './ExportProgressCard';
import { ShareMenu } from './ShareMenu';

interface ResultsActionsProps {
  race: RecordedRace;
  raceExport: RaceExport;
  /** A column beside the table, where a bar below it would leave too little height. */
  isSidebar: boolean;
}

export function ResultsActions({ race, raceExport, isSidebar }: ResultsActionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openNextHeat, repeatHeat } = useNextHeat(race);
  const [isShareMenuOpen, setIsShareMenuOpen] = useState(false);
  const { isRunning, progress, failureDialog, runExport, cancelExport } = raceExport;
  const failure = failureDialog.target;

  const exportTools = [
    {
      testID: 'export-pdf',
      icon: FileText,
      label: t('results.actions.exportPdf'),
      onPress: () => void runExport(sharePdf),
    },
    {
      testID: 'save-video',
      icon: Download,
      label: t('results.actions.saveVideo'),
      onPress: () => void runExport(saveVideo),
    },
    {
      testID: 'share-results',
      icon: Share,
      label: t('results.actions.share'),
      onPress: () => setIsShareMenuOpen(true),
    },
  ];
  const toolStyle = isSidebar && styles.sidebarTool;
  const buttonStyle = !isSidebar && styles.buttonInRow;
  // The sidebar is too low for both the progress and the tools.
  const areToolsHidden = isSidebar && progress !== undefined;

  return (
    <View style={isSidebar ? styles.sidebar : styles.bar}>
      {progress && <ExportProgressCard progress={progress} onCancel={cancelExport} />}
      <View style={[styles.tools, isSidebar && styles.sidebarTools, areToolsHidden && styles.hidden]}>
        {exportTools.map((tool) => (
          <ToolButton key={tool.testID} {...tool} disabled={isRunning} style={toolStyle} />
        ))}
        <ToolButton
          icon={Repeat}
          label={t('results.actions.repeat')}
          accessibilityHint={t('results.actions.repeatHint')}
          testID="repeat-heat"
          onPress={() => void repeatHeat()}
          style={toolStyle}
        />
      </View>
      <View style={isSidebar ? styles.buttonColumn : styles.buttonRow}>
        <MarkReviewedButton race={race} isDisabled={isRunning} style={buttonStyle} />
        <Button
          label={t('results.actions.nextHeat')}
          variant={race.status === 'reviewed' ? 'primary' : 'secondary'}
          trailingIcon={ArrowRight}
          testID="open-next-heat"
          onPress={() => void openNextHeat()}
          style={buttonStyle}
        />
      </View>
      <ShareMenu
        isOpen={isShareMenuOpen}
        onSelect={(action) => void runExport(action)}
        onClose={() => setIsShareMenuOpen(false)}
      />
      {failure && (
        <ExportProblemDialog
          isOpen={failureDialog.isOpen}
          problem={failure.problem}
          onRetry={() => void runExport(failure.action)}
          onClose={failureDialog.close}
        />
      )}
    </View>
  );
}

interface MarkReviewedButtonProps {
  race: RecordedRace;
  isDisabled: boolean;
  style: StyleProp<ViewStyle>;
}

/** Once the race is reviewed, a label holds the button's position, so that a second tap hits nothing else. */
function MarkReviewedButton({ race, isDisabled, style }: MarkReviewedButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { library } = useAppStores();
  const { system } = useServices();

  async function markReviewed(): Promise<void> {
    const edit = await library.editRecordedRace(race.id, markRaceReviewed);
    if (edit.ok) system.playHaptic('firm');
  }

  if (race.status === 'reviewed') {
    return (
      <View accessible aria-live="polite" style={[styles.reviewed, style]} testID="reviewed-label">
        <CircleCheck size={20} color={colors.success} />
        <AppText variant="bodyStrong" color="success">
          {t('common.status.reviewed')}
        </AppText>
      </View>
    );
  }
  return (
    <Button
      label={t('results.actions.markReviewed')}
      icon={Check}
      disabled={isDisabled}
      testID="mark-reviewed"
      onPress={() => void markReviewed()}
      style={style}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.surfaceRaised,
  },
  sidebar: {
    width: 216,
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  tools: { flexDirection: 'row' },
  sidebarTools: { flexWrap: 'wrap', rowGap: SPACING.xs },
  sidebarTool: { width: '50%' },
  hidden: { display: 'none' },
  buttonRow: { flexDirection: 'row', gap: SPACING.sm },
  buttonColumn: { gap: SPACING.sm },
  // Equal widths, so that Next heat does not move under the finger when the race becomes reviewed.
  buttonInRow: { flex: 1, paddingHorizontal: SPACING.sm },
  reviewed: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: applyOpacity(colors.success, 0.13),
  },
}));
