import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '../controls/WriteButton';
import { ActionBar } from '../layout/ActionBar';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { DiscardGuard } from '../sheets/DiscardGuard';

/** A screen that is one form: its fields, a submit button in the ActionBar, and a DiscardGuard. */
export function FormScreen({ form, write, submitLabel, onSubmit, children, ...screenProps }) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  return (
    <Screen
      {...screenProps}
      footer={
        <ActionBar write={write}>
          <WriteButton
            write={write}
            label={submitLabel ?? t('common.save')}
            onPress={form.handleSubmit(onSubmit)}
          />
        </ActionBar>
      }
    >
      <ScrollBody>{children}</ScrollBody>
      <DiscardGuard hasUnsavedInput={isDirty && !write.isSuccess} />
    </Screen>
  );
}
