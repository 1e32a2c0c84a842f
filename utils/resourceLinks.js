// Cleans and checks the value of a resource by its kind, and builds the URL that opens it.
import { t } from '../locales';
import { isHttpUrl, unpadIpAddress } from './urls';

// The kinds that open inside the app. The others go to the browser, the mail app or the dialler.
export const VIEWER_KINDS = ['document', 'workOrder', 'intranet'];

const EMAIL_ADDRESS = /^[^\s@<>,;]+@[^\s@<>,;:/?&#]+$/;
const PHONE_NUMBER = /^\+?[*#]*\d[\d*#,]*$/;
const PHONE_EXTENSION = /(extension|ext\.?|x)\s*(?=\d+$)/i;
// Spaces, punctuation, Unicode dashes, and the direction marks that contact apps add on copy.
const PHONE_FORMATTING = /[\s()./\u200e-\u2015\u202a-\u202e-]/g;

function toDialString(phoneNumber) {
  return (
    phoneNumber
      // The trunk prefix in "+44 (0)20" is not dialled after a country code.
      .replace(/(\+\d+\s*)\(0\)/, '$1')
      .replace(PHONE_EXTENSION, ',')
      .replace(PHONE_FORMATTING, '')
  );
}

const WEB_LINK = {
  cleanValue: unpadIpAddress,
  isValid: isHttpUrl,
  errorKey: 'validation.badLink',
  buildUrl: (value) => new URL(value).href,
};

const LINK_TYPES = {
  url: WEB_LINK,
  workOrder: WEB_LINK,
  intranet: WEB_LINK,
  email: {
    // Mail apps copy an address as "Name <address>".
    cleanValue: (value) => value.replace(/^[^<>]*<([^<>]*)>$/, '$1').replace(/^mailto:\s*/i, ''),
    isValid: (value) => EMAIL_ADDRESS.test(value),
    errorKey: 'validation.badEmail',
    buildUrl(value, subject) {
      const address = value.split('@').map(encodeURIComponent).join('@');
      return `mailto:${address}?subject=${encodeURIComponent(subject)}`;
    },
  },
  phone: {
    cleanValue: (value) => value.replace(/^tel:\s*/i, ''),
    isValid: (value) => PHONE_NUMBER.test(toDialString(value)),
    errorKey: 'validation.badPhone',
    buildUrl: (value) => `tel:${toDialString(value).replaceAll('#', '%23')}`,
  },
};

/** The value of a document is its file name, which has no rules. */
export function cleanResourceValue({ kind, value }) {
  return LINK_TYPES[kind]?.cleanValue(value) ?? value;
}

/** Returns the message for a value that does not fit its kind, or undefined. */
export function findResourceValueError({ kind, value }) {
  const linkType = LINK_TYPES[kind];
  return linkType && !linkType.isValid(value) ? t(linkType.errorKey) : undefined;
}

/** Returns an http, https, mailto or tel URL, or undefined for a document or an invalid value. */
export function buildResourceUrl({ kind, value }, poi) {
  const linkType = LINK_TYPES[kind];
  if (!linkType?.isValid(value)) return undefined;
  return linkType.buildUrl(value, `${poi.name} (${poi.codeValue})`);
}

export function isContactUrl(url) {
  return /^(mailto|tel):/i.test(url);
}

/** Whether the web view may load `url`. Inline pages and empty frames have `about:` URLs. */
export function isWebViewUrl(url) {
  return isHttpUrl(url) || url === 'about:blank' || url === 'about:srcdoc';
}
