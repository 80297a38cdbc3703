import type { ErrorBoundaryProps } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconMedallion } from '@/components/IconMedallion';
import { Screen } from '@/components/Screen';
import { StateMessage } from '@/components/StateMessage';

export function UnexpectedErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateMessage
        illustration={<IconMedallion icon={TriangleAlert} color="danger" />}
        title={t('launch.unexpectedError.title')}
        message={t('launch.unexpectedError.message')}
      >
        <Button label={t('common.retry')} icon={RotateCw} onPress={retry} testID="retry-render" />
      </StateMessage>
    </Screen>
  );
}
