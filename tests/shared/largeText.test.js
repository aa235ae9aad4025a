import { act, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  ActionTile,
  Avatar,
  BottomSheet,
  FieldRow,
  ListRow,
  Screen,
  SelectField,
  Text,
} from '../../src/shared/ui';
import { findParentView } from '../support/elements';
import { pressControl, renderScreen } from '../support/renderScreen';

function setWindow({ width, fontScale }) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
}

it.each([
  [1, false],
  [1.5, true],
])("with fontScale=%d, a row's value is in its title's column: %s", async (fontScale, expected) => {
  setWindow({ width: 390, fontScale });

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

it.each([
  [1.5, 1],
  [2, 0],
])('with fontScale=%d, a row has %i avatars', async (fontScale, expectedCount) => {
  setWindow({ width: 390, fontScale });

  await renderScreen(() => <ListRow leading={<Avatar name="Ana Souza" />} title="Ana Souza" />);

  expect(screen.queryAllByText('AS', { includeHiddenElements: true })).toHaveLength(expectedCount);
});

it.each([
  [280, 1],
  [360, 1.2],
  [800, 1.35],
])(
  "with width=%i, a tile's title has maxFontSizeMultiplier=%d",
  async (width, expectedMultiplier) => {
    setWindow({ width, fontScale: 2 });

    await renderScreen(() => <ActionTile icon="printer" tone="blue" title="Print" />);

    expect(screen.getByText('Print')).toHaveProp('maxFontSizeMultiplier', expectedMultiplier);
  },
);

it("keeps a FieldRow's sheet open when the font scale changes", async () => {
  setWindow({ width: 390, fontScale: 1 });
  await renderScreen(() => (
    <FieldRow>
      <SelectField label="Start" options={[{ value: '10:00', label: '10:00' }]} value="10:00" />
    </FieldRow>
  ));
  await pressControl('Start: 10:00');

  await act(async () => setWindow({ width: 390, fontScale: 2 }));

  expect(screen.getByRole('radio', { name: '10:00' })).toBeVisible();
});
