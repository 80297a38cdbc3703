import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '@/components/DiscardDialog';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useStartListInput } from '@/hooks/meet/useStartListInput';
import { getProjectPath, navigateBack } from '@/hooks/navigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { Project } from '@/logic/types';

import { StartListForm } from './StartListForm';
import { StartListPreview } from './StartListPreview';

export function ImportScreen({ project }: { project: Project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const input = useStartListInput();
  const { loadedList, clearLoadedList } = input;
  const discardGuard = useDiscardGuard(!loadedList && input.pastedText.trim() !== '');
  const projectPath = getProjectPath(project.id);

  // In the preview, Android's Back and the iOS back swipe return to the form. POP_TO is `returnToProject`.
  usePreventRemove(loadedList !== undefined, ({ data: { action } }) => {
    if (action.type === 'POP_TO') navigation.dispatch(action);
    else clearLoadedList();
  });

  function returnToProject() {
    discardGuard.allowLeaving();
    // The user may have left while a long list was being written.
    if (navigation.isFocused()) router.dismissTo(projectPath);
  }

  return (
    <Screen avoidsKeyboard>
      {loadedList ? (
        <>
          <ScreenHeader
            title={t('meet.import.previewTitle')}
            subtitle={loadedList.fileName ?? t('meet.import.pastedList')}
            onBack={clearLoadedList}
          />
          <StartListPreview
            projectId={project.id}
            startList={loadedList.startList}
            onChangeList={clearLoadedList}
            onImported={returnToProject}
          />
        </>
      ) : (
        <>
          <ScreenHeader
            title={t('meet.import.title')}
            subtitle={project.name}
            onBack={() => navigateBack(projectPath)}
          />
          <StartListForm input={input} />
        </>
      )}
      <DiscardDialog {...discardGuard.dialogProps} />
    </Screen>
  );
}
