import { act } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { launchStores } from '../../../test/launchStores';
import { createTestServices } from '../../../test/testServices';
import { AppStoresContext } from '../useAppStores';
import { useFocusedLibrary } from '../useFocusedLibrary';

/** `recordProjectCount` is called on every render of the bottom screen. */
async function renderStack() {
  const stores = await launchStores(createTestServices());
  const recordProjectCount = jest.fn();
  function ListScreen() {
    recordProjectCount(useFocusedLibrary().projects.size);
    return null;
  }
  renderRouter(
    { _layout: () => <Stack />, index: ListScreen, top: () => null },
    { wrapper: ({ children }) => <AppStoresContext value={stores}>{children}</AppStoresContext> },
  );
  const createProject = () => act(() => stores.library.createProject({ name: 'Gala', date: '2027-06-12' }));
  return { recordProjectCount, createProject };
}

it('follows the library while the screen is focused', async () => {
  const { recordProjectCount, createProject } = await renderStack();

  await createProject();

  expect(recordProjectCount).toHaveBeenLastCalledWith(1);
});

it('does not render for an edit made while another screen is on top', async () => {
  const { recordProjectCount, createProject } = await renderStack();
  act(() => router.push('/top'));
  recordProjectCount.mockClear();

  await createProject();

  expect(recordProjectCount).not.toHaveBeenCalled();
});

it('reads the latest state when the screen regains focus', async () => {
  const { recordProjectCount, createProject } = await renderStack();
  act(() => router.push('/top'));
  await createProject();

  act(() => router.back());

  expect(recordProjectCount).toHaveBeenLastCalledWith(1);
});
