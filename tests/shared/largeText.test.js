import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { BottomSheet, ListRow, Screen, Text } from '../../src/shared/ui';
import { renderScreen } from '../support/renderScreen';

function findParentView(element) {
  return element.parent.type === 'View' ? element.parent : findParentView(element.parent);
}

it.each([
  [1, false],
  [1.5, true],
])("with fontScale=%d, a row's value is in its title's column: %s", async (fontScale, expected) => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

  await renderScreen(() => <ListRow title="December" value="R$ 486,50" />);

  const titleColumn = within(findParentView(screen.getByText('December')));
  expect(titleColumn.queryByText('R$ 486,50') !== null).toBe(expected);
});

it.each([
  ['Header', 1.35],
  ['Body', 2],
  ['Footer', 1.35],
  ['Sheet in the footer', 2],
])('"%s" has maxFontSizeMultiplier=%d', async (text, expectedMultiplier) => {
  const footer = (
    <>
      <Text>Footer</Text>
      <BottomSheet title="Sheet">
        <Text>Sheet in the footer</Text>
      </BottomSheet>
    </>
  );

  await renderScreen(() => (
    <Screen title="Header" footer={footer}>
      <Text>Body</Text>
    </Screen>
  ));

  expect(screen.getByText(text)).toHaveProp('maxFontSizeMultiplier', expectedMultiplier);
});
