import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';

import { flushPromises } from '../../../test/support/userActions';
import { ListCell } from './ListCell';

function List({ data }) {
  return <FlashList data={data} renderItem={() => null} CellRendererComponent={ListCell} />;
}

test('a late layout event of a removed item is ignored', async () => {
  render(<List data={['first', 'second', 'third']} />);
  await flushPromises();
  const { onLayout } = screen.UNSAFE_getAllByType(ListCell).at(-1).children[0].props;

  screen.rerender(<List data={['first']} />);

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
});
