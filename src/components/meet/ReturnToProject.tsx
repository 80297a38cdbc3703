import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { getProjectPath } from '@/hooks/navigation';

/** Pops to Project Detail once its screen has the focus. `Redirect` would stack a second Project Detail. */
export function ReturnToProject({ projectId }: { projectId: string }) {
  useFocusEffect(useCallback(() => router.dismissTo(getProjectPath(projectId)), [projectId]));
  return null;
}
