import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import type { LaunchNotice } from '@/hooks/app/useLaunch';
import { useOpenRace } from '@/hooks/navigation';
import { useAppStores } from '@/hooks/useAppStores';

/** Shows what the launch found, one dialog after another. */
export function LaunchNotices({ notices }: { notices: readonly LaunchNotice[] }) {
  const [noticeIndex, setNoticeIndex] = useState(0);
  const notice = notices[noticeIndex];
  return (
    notice && (
      <NoticeDialog key={noticeIndex} notice={notice} onDismissed={() => setNoticeIndex(noticeIndex + 1)} />
    )
  );
}

function NoticeDialog({ notice, onDismissed }: { notice: LaunchNotice; onDismissed(): void }) {
  const { t } = useTranslation();
  const openRace = useOpenRace();
  const { library } = useAppStores();
  const [isOpen, setIsOpen] = useState(true);
  const dialogProps = { isOpen, onClose: () => setIsOpen(false), onDismissed };

  if (notice.status === 'unreadable') {
    return (
      <Dialog
        {...dialogProps}
        icon={FileWarning}
        title={t('launch.unreadable.title', { count: notice.recordCount })}
        message={t('launch.unreadable.message')}
      />
    );
  }
  const race = library.getState().races.get(notice.raceId);
  const isRecovered = notice.status === 'recovered';
  return (
    <Dialog
      {...dialogProps}
      icon={isRecovered ? Video : VideoOff}
      color={isRecovered ? 'success' : 'accentText'}
      title={t(`launch.${notice.status}.title`)}
      message={t(`launch.${notice.status}.message`, { eventName: race?.eventName })}
      action={race && { label: t('launch.openRace'), onConfirm: () => openRace(race) }}
      closeLabel={t('common.close')}
    />
  );
}
