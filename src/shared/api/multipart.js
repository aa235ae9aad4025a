/**
 * Returns an `enhanceEndpoints` entry that makes a generated mutation send multipart/form-data.
 * The mutation then takes `{ file, body, onUploadProgress }`, where `file` is a PickedFile.
 */
export function sendAsMultipart({ invalidatesTags }) {
  return (definition) => {
    const buildRequest = definition.query;
    definition.invalidatesTags = invalidatesTags;
    definition.query = ({ file, body = {}, onUploadProgress, ...args }) => {
      const formData = new FormData();
      for (const [name, value] of Object.entries(body)) {
        if (value !== undefined && value !== null) formData.append(name, String(value));
      }
      formData.append('file', file.formPart);
      return { ...buildRequest(args), body: formData, onUploadProgress };
    };
  };
}
