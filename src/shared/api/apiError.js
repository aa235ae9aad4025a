import { isAxiosError } from 'axios';
import { i18n } from '../i18n';

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT', 'ERR_CANCELED'];

/**
 * @typedef {Partial<import('.').Schemas['ErrorRead']> & { status?: number, isRetryable: boolean }} ApiError
 */

function readErrorBody({ data, headers }) {
  if (!String(headers['content-type']).includes('json')) return {};
  return data.byteLength === undefined ? data : JSON.parse(new TextDecoder().decode(data));
}

/** @returns {ApiError} */
export function convertToApiError(error) {
  if (!isAxiosError(error)) throw error;
  if (!error.response) {
    return { code: TIMEOUT_CODES.includes(error.code) ? 'timeout' : 'network', isRetryable: true };
  }
  const { status } = error.response;
  return { ...readErrorBody(error.response), status, isRetryable: status >= 500 };
}

/** @param {ApiError} error */
export function getErrorMessage(error) {
  if (error.code === 'timeout') return i18n.t('common.errors.timeout');
  if (error.code === 'network') return i18n.t('common.errors.network');
  if (error.fields) return Object.values(error.fields)[0];
  return (error.status && error.message) || i18n.t('common.errors.unexpected');
}
