import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Gauge from 'lucide-react-native/icons/gauge';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { useAppStores } from '@/hooks/useAppStores';
import { useSetting } from '@/hooks/useSetting';
import { isFrameRateLow } from '@/logic/recording';
import { getStorageLevel } from '@/logic/recordingStorage';
import type { CameraStatus } from '@/services/camera';
import type { RecordingFailure } from '@/store/recordingStore';
import { useColors } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

import { OverlayPanel } from './OverlayPanel';

interface Notice {
  name: string;
  icon: LucideIcon;
  title?: string;
  message: string;
  /** An error explains why Record is disabled or did nothing, so it cannot be dismissed. */
  isError?: boolean;
}

interface CameraNoticesProps {
  status: CameraStatus;
  requestedFps: number;
  freeBytes: number | null;
  failure: RecordingFailure | undefined;
}

function useNotices({ status, requestedFps, freeBytes, failure }: CameraNoticesProps): Notice[] {
  const { t } = useTranslation();
  const isTipDismissed = useSetting('isCameraTipDismissed');
  const storageLevel = freeBytes === null ? undefined : getStorageLevel(freeBytes);
  const error = storageLevel === 'full' ? 'storageFull' : failure;
  const notices: Notice[] = [];

  if (status.kind === 'interrupted') {
    notices.push({
      name: 'interrupted',
      icon: PhoneCall,
      message: t('camera.notice.interrupted'),
      isError: true,
    });
  }
  if (error)
    notices.push({ name: error, icon: CircleAlert, message: t(`camera.notice.${error}`), isError: true });
  if (freeBytes !== null && storageLevel === 'low') {
    const message = t('camera.notice.lowStorage', { megabytes: Math.floor(freeBytes / 1e6) });
    notices.push({ name: 'lowStorage', icon: HardDrive, message });
  }
  if (status.kind === 'ready' && isFrameRateLow(status.session.fps, requestedFps)) {
    const message = t('camera.notice.rateFallback', { requestedFps, fps: status.session.fps });
    notices.push({ name: 'rateFallback', icon: Gauge, message });
  }
  if (!isTipDismissed) {
    notices.push({
      name: 'tip',
      icon: Lightbulb,
      title: t('camera.tip.title'),
      message: t('camera.tip.message'),
    });
  }
  return notices;
}

/** What to know before recording, most urgent first. No notice has to be dismissed to record. */
export function CameraNotices(props: CameraNoticesProps) {
  const { settings } = useAppStores();
  const [dismissedNames, setDismissedNames] = useState<string[]>([]);
  const notices = useNotices(props).filter(({ name }) => !dismissedNames.includes(name));

  function dismissNotice(name: string) {
    setDismissedNames([...dismissedNames, name]);
    if (name === 'tip') void settings.updateSettings({ isCameraTipDismissed: true });
  }

  if (notices.length === 0) return null;
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.list} contentContainerStyle={styles.listContent}>
      {notices.map((notice) => (
        <NoticeCard key={notice.name} notice={notice} onDismiss={() => dismissNotice(notice.name)} />
      ))}
    </ScrollView>
  );
}

function NoticeCard({ notice, onDismiss }: { notice: Notice; onDismiss(): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { name, icon: Icon, title, message, isError } = notice;
  return (
    <OverlayPanel testID={`notice-${name}`} style={[styles.card, !isError && styles.dismissibleCard]}>
      <Icon size={20} color={isError ? colors.danger : colors.accentText} />
      <View accessible role={name === 'tip' ? undefined : 'alert'} style={styles.texts}>
        {title && (
          <AppText variant="captionStrong" color="accentText" maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" maxFontSizeMultiplier={1.3}>
          {message}
        </AppText>
      </View>
      {!isError && (
        <IconButton
          icon={X}
          label={t(name === 'tip' ? 'camera.tip.dismiss' : 'camera.notice.dismiss')}
          variant="plain"
          color="textSecondary"
          onPress={onDismiss}
          testID={`dismiss-${name}`}
        />
      )}
    </OverlayPanel>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, alignSelf: 'stretch' },
  listContent: { gap: SPACING.sm },
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.card },
  dismissibleCard: { paddingRight: 0 },
  texts: { flex: 1, paddingLeft: SPACING.md, paddingVertical: 10 },
});
