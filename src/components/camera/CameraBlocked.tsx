import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconMedallion } from '@/components/IconMedallion';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateMessage } from '@/components/StateMessage';
import type { CameraBlocker } from '@/hooks/camera/useCameraAccess';
import { useServices } from '@/services/ServicesContext';

const ICONS: Record<CameraBlocker, LucideIcon> = {
  permission: Camera,
  cameraDenied: CameraOff,
  microphoneDenied: MicOff,
  noCamera: VideoOff,
  cameraFailed: TriangleAlert,
};

interface CameraBlockedProps {
  eventName: string;
  blocker: CameraBlocker;
  onRetry(): void;
  onContinueWithoutAudio(): void;
  onClose(): void;
}

/** The `permission` state has no button: it explains the system prompt that lies over it. */
export function CameraBlocked({
  eventName,
  blocker,
  onRetry,
  onContinueWithoutAudio,
  onClose,
}: CameraBlockedProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Screen>
      <ScreenHeader title={eventName} onBack={onClose} />
      <StateMessage
        illustration={<IconMedallion icon={ICONS[blocker]} />}
        title={t(`camera.${blocker}.title`)}
        message={t(`camera.${blocker}.message`)}
      >
        {blocker === 'microphoneDenied' && (
          <Button
            label={t('camera.microphoneDenied.recordWithoutAudio')}
            onPress={onContinueWithoutAudio}
            testID="record-without-audio"
          />
        )}
        {(blocker === 'cameraDenied' || blocker === 'microphoneDenied') && (
          <Button
            label={t('common.openSettings')}
            variant={blocker === 'cameraDenied' ? 'primary' : 'secondary'}
            icon={Settings}
            onPress={() => void system.openSettings()}
            testID="open-system-settings"
          />
        )}
        {blocker === 'cameraFailed' && (
          <Button label={t('common.retry')} icon={RotateCw} onPress={onRetry} testID="retry-camera" />
        )}
        {blocker === 'noCamera' && (
          <Button label={t('camera.close')} onPress={onClose} testID="close-camera" />
        )}
      </StateMessage>
    </Screen>
  );
}
