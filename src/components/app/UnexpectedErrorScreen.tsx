import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconMedallion } from '@/components/IconMedallion';
import { Screen } from '@/components/Screen';
import { StateMessage } from '@/components/StateMessage';

/** `retry` remounts the root navigator, which then starts on Projects. */
export function UnexpectedErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateMessage
        illustration={<IconMedallion icon={TriangleAlert} color="danger" />}
        title={t('launch.unexpectedError.title')}
        message={t('launch.unexpectedError.message')}
      >
        <Button label={t('launch.goToProjects')} onPress={retry} testID="retry-render" />
      </StateMessage>
    </Screen>
  );
}
