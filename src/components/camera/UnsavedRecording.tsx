import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SaveOff from 'lucide-react-native/icons/save-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { IconMedallion } from '@/components/IconMedallion';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateMessage } from '@/components/StateMessage';

interface UnsavedRecordingProps {
  eventName: string;
  isSaving: boolean;
  onRetry(): void;
  onDiscard(): void;
  /** The recording is kept, and the next visit tries again. */
  onClose(): void;
}

export function UnsavedRecording({
  eventName,
  isSaving,
  onRetry,
  onDiscard,
  onClose,
}: UnsavedRecordingProps) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Screen>
      <ScreenHeader title={eventName} onBack={onClose} />
      <StateMessage
        illustration={<IconMedallion icon={SaveOff} color="danger" />}
        title={t('camera.saveFailed.title')}
        message={t('camera.saveFailed.message')}
      >
        <Button
          label={t('common.retry')}
          icon={RotateCw}
          isBusy={isSaving}
          onPress={onRetry}
          testID="retry-save"
        />
        <Button
          label={t('camera.saveFailed.discard')}
          variant="secondary"
          disabled={isSaving}
          onPress={() => setIsConfirmingDiscard(true)}
          testID="discard-recording"
        />
      </StateMessage>
      <Dialog
        isOpen={isConfirmingDiscard}
        icon={Trash}
        color="danger"
        title={t('camera.discard.title')}
        message={t('camera.discard.message')}
        action={{ label: t('camera.discard.confirm'), onConfirm: onDiscard }}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}
