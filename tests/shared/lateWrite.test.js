import { act } from '@testing-library/react-native';
import { useWrite } from '../../src/shared/hooks/useWrite';
import { Button } from '../../src/shared/ui';
import { pressControl, renderScreen } from '../support/renderScreen';

it.each([
  ['runs on a screen that another one covers', 'Push', 1],
  ['is skipped on a screen that has closed', 'Back', 0],
])('onSuccess of a pending write %s', async (_name, buttonLabel, expectedCallCount) => {
  const onSuccess = jest.fn();
  let resolveRequest;
  const sendRequest = () => new Promise((resolve) => (resolveRequest = resolve));
  await renderScreen(function WriteScreen({ navigation }) {
    const write = useWrite([sendRequest, {}], { onSuccess });
    return (
      <>
        <Button label="Save" onPress={write.submit} />
        <Button label="Push" onPress={() => navigation.push('ScreenUnderTest')} />
        <Button label="Back" onPress={navigation.goBack} />
      </>
    );
  });
  for (const label of ['Push', 'Save', buttonLabel]) await pressControl(label);

  await act(async () => resolveRequest({ data: {} }));

  expect(onSuccess).toHaveBeenCalledTimes(expectedCallCount);
});
