import { RequestError } from '../api/RequestError';
import { i18n } from '../locales/i18n';

/** Return the sentence that tells the user why a call failed. */
export function describeError(error) {
  if (!(error instanceof RequestError)) {
    return i18n.t('errors.unexpected');
  }
  return error.body?.message ?? i18n.t(`errors.${error.code}`);
}
