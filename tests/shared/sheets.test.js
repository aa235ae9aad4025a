import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, ScrollView, StyleSheet, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { snackbarShown } from '../../src/shared/state/snackbar';
import { BottomSheet, Button, SearchField, WithoutBottomInset } from '../../src/shared/ui';
import { pressControl, renderScreen } from '../support/renderScreen';
import { advanceTime } from '../support/time';

function SheetButton({ title, children }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={`Open ${title}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          {children}
        </BottomSheet>
      )}
    </>
  );
}

function SheetsScreen() {
  const navigation = useNavigation();
  return (
    <>
      <SheetButton title="first">
        <SheetButton title="nested" />
      </SheetButton>
      <SheetButton title="second" />
      <Button label="Navigate" onPress={() => navigation.push('ScreenUnderTest')} />
    </>
  );
}

function getSheetTitles() {
  const headings = screen.queryAllByRole('heading', { includeHiddenElements: true });
  return headings.map((heading) => heading.props.children);
}

it.each([
  ['stays open under a sheet inside it', ['Open nested'], ['first', 'nested']],
  ['closes when a sibling opens', ['Open second'], ['second']],
  ['closes with its nested sheet when another screen opens', ['Open nested', 'Navigate'], []],
])('a sheet %s', async (_name, buttonLabels, expectedTitles) => {
  await renderScreen(SheetsScreen);
  await pressControl('Open first');

  for (const label of buttonLabels) await pressControl(label);

  expect(getSheetTitles()).toEqual(expectedTitles);
});

it('a snackbar shows only inside the open sheet', async () => {
  const { store } = await renderScreen(SheetsScreen);
  await pressControl('Open first');

  await act(async () => store.dispatch(snackbarShown({ message: 'Saved' })));

  const sheet = within(screen.UNSAFE_getByType(Modal));
  expect(screen.getByText('Saved')).toBe(sheet.getByText('Saved'));
});

it('a sheet opened above a tab bar clears the home indicator', async () => {
  const insets = { top: 59, right: 0, bottom: 34, left: 0 };
  await renderScreen(() => (
    <SafeAreaInsetsContext value={insets}>
      <WithoutBottomInset>
        <SheetButton title="first" />
      </WithoutBottomInset>
    </SafeAreaInsetsContext>
  ));

  await pressControl('Open first');

  const { contentContainerStyle } = screen.UNSAFE_getByType(ScrollView).props;
  expect(StyleSheet.flatten(contentContainerStyle).paddingBottom).toBeGreaterThan(insets.bottom);
});

describe('an autoFocus field in a sheet', () => {
  beforeEach(async () => {
    TextInput.prototype.focus.mockClear();
    await renderScreen(() => (
      <SheetButton title="first">
        <SearchField autoFocus label="Search" value="" />
      </SheetButton>
    ));
    await pressControl('Open first');
  });

  it('is not focused before the Modal is shown', () => {
    expect(screen.getByLabelText('Search')).toHaveProp('autoFocus', false);
    expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  });

  it('is focused after the Modal is shown', async () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'show');
    await advanceTime(1000);

    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  });
});
