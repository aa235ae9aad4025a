import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { inputLimits } from '../../shared/api';
import { formatCents, formatDate, formatTaxId, joinDetails, joinLines } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import {
  ConfirmSheet,
  FieldFrame,
  FormField,
  FormScreen,
  InlineBanner,
  ListRow,
  RowGroup,
} from '../../shared/ui';
import { FileRow } from '../files/FileRow';
import { findFileType, formatFileSize } from '../files/fileTypes';
import { useFilePicker } from '../files/useFilePicker';
import { useAttachSlipMutation } from './api';

const SLIP_FILE_TYPES = ['pdf', 'jpg', 'png'];

function SlipFileField({ file, errorMessage, onPress }) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('invoices.slipForm.file')} errorMessage={errorMessage}>
      <RowGroup>
        {file ? (
          <FileRow
            fileType={findFileType(file.name)}
            title={file.name}
            subtitle={formatFileSize(file.sizeBytes)}
            onPress={onPress}
          />
        ) : (
          <ListRow
            icon="paperclip"
            title={t('invoices.slipForm.chooseFile')}
            subtitle={t('invoices.slipForm.fileTypes')}
            onPress={onPress}
          />
        )}
      </RowGroup>
    </FieldFrame>
  );
}

/** @param {{ invoice: import('../../shared/api').Schemas['InvoiceRead'] }} props */
export function SlipForm({ invoice, onSaved }) {
  const { t } = useTranslation();
  const { file, errorMessage, pickFile } = useFilePicker(SLIP_FILE_TYPES);
  const form = useForm({ defaultValues: { slipBarcode: '' } });
  const { isSubmitted } = useFormState({ control: form.control });
  const [higherAmountMessage, setHigherAmountMessage] = useState(null);
  const save = useWrite(useAttachSlipMutation(), {
    form,
    successMessage: t('invoices.slipForm.done'),
    onSuccess() {
      setHigherAmountMessage(null);
      onSaved();
    },
    onError({ code, message, isRetryable }) {
      if (code === 'slip_amount_unconfirmed') {
        Keyboard.dismiss();
        setHigherAmountMessage(message);
      } else if (!isRetryable) {
        setHigherAmountMessage(null);
      }
    },
  });

  function submitSlip(body) {
    if (file) save.submit({ id: invoice.id, file, body }, { body, uri: file.uri });
  }

  return (
    <>
      <FormScreen
        title={invoice.slip ? t('invoices.slipForm.replace') : t('invoices.slipForm.attach')}
        subtitle={joinDetails(invoice.number, invoice.memberName)}
        form={form}
        write={save}
        onSubmit={submitSlip}
      >
        <RowGroup>
          <ListRow
            title={invoice.payerName}
            subtitle={joinLines(
              formatTaxId(invoice.payerTaxId),
              t('invoices.labelledDueDate', { date: formatDate(invoice.dueDate, 'shortWithYear') }),
            )}
            value={formatCents(invoice.totalCents)}
          />
        </RowGroup>
        <SlipFileField
          file={file}
          errorMessage={errorMessage ?? (isSubmitted && !file && t('common.validation.required'))}
          onPress={pickFile}
        />
        <FormField
          control={form.control}
          name="slipBarcode"
          label={t('invoices.slip.number')}
          hint={t('invoices.slipForm.numberHint')}
          limits={inputLimits.SlipUpload.slipBarcode}
          inputMode="numeric"
          autoCorrect={false}
          multiline
        />
      </FormScreen>
      {higherAmountMessage && (
        <ConfirmSheet
          title={t('invoices.slipForm.interest.title')}
          variant="primary"
          write={save}
          confirmLabel={t('invoices.slipForm.interest.confirm')}
          dismissLabel={t('invoices.slipForm.interest.dismiss')}
          onConfirm={() => submitSlip({ ...form.getValues(), confirmHigherAmount: true })}
          onClose={() => setHigherAmountMessage(null)}
        >
          <InlineBanner
            tone="orange"
            title={higherAmountMessage}
            message={t('invoices.slipForm.interest.consequence')}
          />
        </ConfirmSheet>
      )}
    </>
  );
}
