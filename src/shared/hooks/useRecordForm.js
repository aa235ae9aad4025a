import { useForm } from 'react-hook-form';

const RESET_OPTIONS = { keepDirty: true, keepDirtyValues: true, keepErrors: true };

/** A form whose unedited fields follow `values`, since a cached record is refetched on opening. */
export function useRecordForm(values) {
  return useForm({ values, resetOptions: RESET_OPTIONS });
}

/** Lets the screen close without asking about unsaved input. */
export function discardEdits(form) {
  form.reset(undefined, { keepDirty: false, keepDirtyValues: false });
}

/** Returns the fields of `body` that differ from `record`, as the body of a PATCH. */
export function selectChanges(record, body) {
  const isChanged = ([name, value]) => JSON.stringify(value) !== JSON.stringify(record[name]);
  return Object.fromEntries(Object.entries(body).filter(isChanged));
}

/** Returns the arguments of an update mutation, or of a create mutation if there is no `record`. */
export function buildSaveArgs(record, body) {
  return record ? { id: record.id, body: selectChanges(record, body) } : { body };
}
