import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconMedallion } from '@/components/IconMedallion';
import { Screen } from '@/components/Screen';
import { StateMessage } from '@/components/StateMessage';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateMessage
        illustration={<IconMedallion icon={SearchX} />}
        title={t('launch.notFound.title')}
        message={t('launch.notFound.message')}
      >
        <Button
          label={t('launch.goToProjects')}
          onPress={() => router.dismissTo('/')}
          testID="go-to-projects"
        />
      </StateMessage>
    </Screen>
  );
}
