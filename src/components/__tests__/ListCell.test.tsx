import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { ListCell } from '../projects/ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 60, width: 390, height: 60 } } };

function NameList({ names }: { names: string[] }) {
  return (
    <FlashList
      data={names}
      keyExtractor={(name) => name}
      CellRendererComponent={ListCell}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

beforeEach(() => jest.useFakeTimers());

it.each(['Maya', 'Lena'])('ignores a late layout event for the last index when only %s remains', (name) => {
  render(<NameList names={['Maya', 'Lena']} />);
  const lastCell = screen.UNSAFE_getAllByType(View).find(({ props }) => props.index === 1);
  const handleLayout = lastCell?.props.onLayout;

  screen.rerender(<NameList names={[name]} />);

  expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
});

it('passes a layout event to its current handler', () => {
  const onLayout = jest.fn();
  render(<ListCell onLayout={jest.fn()} />);
  const handleLayout = screen.root.props.onLayout;
  screen.rerender(<ListCell onLayout={onLayout} />);

  handleLayout(LAYOUT_EVENT);

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});
