import { screen } from '@testing-library/react-native';

import type { RaceRecord } from '@/logic/types';
import { createRepository } from '@/storage/repository';

import { buildProject } from './builders';
import { renderApp } from './renderApp';
import { readStartListBytes } from './startLists';
import { createSeededServices } from './testServices';

export async function openImport(races: RaceRecord[] = []) {
  const services = await createSeededServices({ projects: [buildProject()], races });
  const { user, getPathname } = await renderApp(services, '/projects/project-1/import');
  const pressButton = (name: string) => user.press(screen.getByRole('button', { name }));
  return {
    services,
    user,
    getPathname,
    pressButton,
    listStoredRaces: async () => (await createRepository(services.keyValueStore).listRaces()).records,
    async chooseFile(name: string) {
      services.filePicker.file = { name, bytes: readStartListBytes(name) };
      await pressButton('Choose a file');
    },
    async pasteText(text: string) {
      await user.paste(screen.getByLabelText('Or paste from a spreadsheet'), text);
      await pressButton('Preview');
    },
  };
}
