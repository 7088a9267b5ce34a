import { LINK_PURPOSES } from '../constants/linkPurposes';

const EMAIL_LINK_PATTERN = /\/links\/([a-z-]+)\?token=([\w-]+)/;

/** "backsheet://links/sign-in?token=abc" gives `{ purpose, token }`, and any other URL gives null. */
export function parseEmailLink(url) {
  const [, purpose, token] = url?.match(EMAIL_LINK_PATTERN) ?? [];
  return Object.values(LINK_PURPOSES).includes(purpose) ? { purpose, token } : null;
}
