import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n/createI18n';

import { LaneRow } from '../LaneRow';

it('shows typed text without waiting for new props from the sortable list', () => {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <LaneRow
        lane={1}
        initialName="Maya"
        isEmpty={false}
        isMovable={false}
        inputRef={null}
        onChangeName={jest.fn()}
        onFocus={jest.fn()}
        onPressLane={jest.fn()}
      />
    </I18nextProvider>,
  );

  fireEvent.changeText(screen.getByLabelText('Athlete in lane 1'), 'Ana Maya');

  expect(screen.getByLabelText('Athlete in lane 1')).toHaveDisplayValue('Ana Maya');
});
