import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { inputLimits } from '../../shared/api';
import { formatCents } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import {
  DiscardGuard,
  FormField,
  InlineBanner,
  ProgressBar,
  WriteButton,
  WriteFeedback,
} from '../../shared/ui';
import { useFilePicker } from '../files/useFilePicker';
import { useGetOfficeQuery } from '../office/api';
import { useCreatePrintJobMutation } from './api';
import { PrintOptions } from './PrintOptions';

const PRINT_FILE_TYPES = ['pdf', 'docx', 'jpg', 'png'];
const DEFAULT_OPTIONS = { copies: 1, color: false, duplex: false };

export function PrintForm({ memberId }) {
  const { t } = useTranslation();
  const { data: office, isError: isOfficeError, refetch: refetchOffice } = useGetOfficeQuery();
  const { file, errorMessage, pickFile, clearFile } = useFilePicker(PRINT_FILE_TYPES);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const form = useForm({ defaultValues: { note: '' } });
  const upload = useWrite(useCreatePrintJobMutation(), {
    form,
    successMessage: t('printing.form.sent'),
    onSuccess() {
      clearFile();
      setOptions(DEFAULT_OPTIONS);
      form.reset();
    },
  });
  const pagePriceCents = options.color ? office?.colorPagePriceCents : office?.monoPagePriceCents;

  const sendFile = form.handleSubmit(({ note }) => {
    Keyboard.dismiss();
    setUploadedFraction(0);
    const input = { ...options, note, memberId, fileName: file.name };
    const body = { ...input, expectedPagePriceCents: pagePriceCents };
    const onUploadProgress = ({ progress = 0 }) => setUploadedFraction(progress);
    return upload.submit({ file, body, onUploadProgress }, { ...input, uri: file.uri });
  });

  function changeFile() {
    upload.reset();
    pickFile();
  }

  // After a failure the button says "Try again". The reset makes it show the new page price.
  function changeOptions(nextOptions) {
    upload.reset();
    setOptions(nextOptions);
  }

  function getButtonLabel() {
    if (upload.isPending)
      return t('printing.form.sending', { percent: Math.round(uploadedFraction * 100) });
    if (!office) return t('printing.form.send');
    return t('printing.form.sendWithPrice', { price: formatCents(pagePriceCents) });
  }

  return (
    <>
      {errorMessage && <InlineBanner tone="red" title={errorMessage} />}
      <PrintOptions
        file={file}
        options={options}
        isLocked={upload.isPending}
        onPickFile={changeFile}
        onChange={changeOptions}
      />
      <FormField
        control={form.control}
        name="note"
        label={t('queues.note')}
        placeholder={t('printing.form.notePlaceholder')}
        limits={inputLimits.PrintJobCreate.note}
        readOnly={upload.isPending}
        enterKeyHint="done"
      />
      {!office && isOfficeError && (
        <InlineBanner
          tone="orange"
          message={t('printing.form.priceError')}
          action={{ label: t('common.retry'), onPress: refetchOffice }}
        />
      )}
      <WriteFeedback write={upload} />
      {upload.isPending && (
        <ProgressBar fraction={uploadedFraction} label={t('printing.form.progress')} />
      )}
      <WriteButton
        write={upload}
        label={getButtonLabel()}
        disabled={!file || !office}
        onPress={sendFile}
      />
      <DiscardGuard hasUnsavedInput={form.formState.isDirty || Boolean(file)} />
    </>
  );
}
