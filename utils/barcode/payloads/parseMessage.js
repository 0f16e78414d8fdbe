import { decodeUrlComponent, getQueryParameter } from '../../links/urlComponents.js';
import { readEscapedFields } from './escapedFields.js';

const EMAIL_ADDRESS_PATTERN = /^[\w.+'-]+@[a-z0-9-]+(\.[a-z0-9-]+)*\.[a-z]{2,}$/i;
const MAILTO_PATTERN = /^mailto:([^?]*)\??([^]*)$/i;
const SMTP_PATTERN = /^SMTP:([^:]*)(?::([^:]*)(?::([^]*))?)?$/i;
const TEL_PATTERN = /^tel:(?:\/\/)?(.*\d.*)$/i;
/** The number ends at `:` (SMSTO), `?` (RFC 5724), or `&` or `;` (iOS generators). */
const SMS_PATTERN = /^(?:sms|mms)(?:to)?:(?:\/\/)?([\d\s+().,*#%b-]*)(?:([:?&;])([^]*))?$/i;

function readEmailFields(text) {
  const fields = readEscapedFields(text, 'MATMSG:');
  if (fields) {
    return [fields.getValues('TO').join(','), fields.getValue('SUB'), fields.getValue('BODY')];
  }
  const [, recipients, query] = MAILTO_PATTERN.exec(text) ?? [];
  if (recipients !== undefined) {
    return [
      decodeUrlComponent(recipients) || getQueryParameter(query, 'to'),
      getQueryParameter(query, 'subject'),
      getQueryParameter(query, 'body'),
    ];
  }
  return EMAIL_ADDRESS_PATTERN.test(text) ? [text] : (SMTP_PATTERN.exec(text)?.slice(1) ?? []);
}

export function parseEmail(text) {
  const [recipient, subject, body] = readEmailFields(text.trim());
  if (!recipient && !subject && !body) {
    return null;
  }
  return {
    contentType: 'text',
    subtype: 'email',
    recipient: recipient?.trim() || null,
    subject: subject || null,
    body: body || null,
  };
}

export function parsePhone(text) {
  const match = TEL_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  return {
    contentType: 'text',
    subtype: 'phone',
    phoneNumber: decodeUrlComponent(match[1]).trim(),
  };
}

export function parseSms(text) {
  const [, encodedNumber = '', separator, remainder = ''] = SMS_PATTERN.exec(text.trim()) ?? [];
  const phoneNumber = decodeUrlComponent(encodedNumber).trim() || null;
  const body = (separator === ':' ? remainder : getQueryParameter(remainder, 'body')) || null;
  return phoneNumber || body ? { contentType: 'text', subtype: 'sms', phoneNumber, body } : null;
}
