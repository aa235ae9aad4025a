import { fireEvent, screen } from '@testing-library/react-native';
import { snackbarShown } from '../../src/shared/state/snackbar';
import { Screen, Text } from '../../src/shared/ui';
import { findParentView } from '../support/elements';
import { dispatchAction, renderScreen } from '../support/renderScreen';

it("shows the snackbar at the bottom of the screen's body", async () => {
  const { store } = await renderScreen(() => (
    <Screen title="Title">
      <Text>Body</Text>
    </Screen>
  ));
  fireEvent(screen.getByText('Body'), 'layout', {
    nativeEvent: { layout: { y: 60, height: 600 } },
  });

  await dispatchAction(store, snackbarShown({ message: 'Saved' }));

  const snackbar = findParentView(screen.getByText('Saved'));
  expect(findParentView(snackbar)).toHaveStyle({ top: 0, height: 660, justifyContent: 'flex-end' });
});
