import { useForm } from 'react-hook-form';
import { TextInput } from 'react-native';
import { MemberField } from '../../src/features/members/MemberField';
import { Button } from '../../src/shared/ui';
import { pressControl, renderScreen } from '../support/renderScreen';

function MemberFieldForm() {
  const form = useForm({ defaultValues: { member: null } });
  return (
    <>
      <MemberField control={form.control} />
      <Button label="Save" onPress={form.handleSubmit(jest.fn())} />
    </>
  );
}

it('focuses the search when a form is submitted without a member', async () => {
  await renderScreen(MemberFieldForm);

  await pressControl('Save');

  expect(TextInput.prototype.focus).toHaveBeenCalled();
});
