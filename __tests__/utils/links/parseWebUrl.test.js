import { URL as PhoneUrl } from 'expo/src/winter/url';
import fc from 'fast-check';
import { URL as NodeUrl } from 'node:url';

import { LinkWarning, parseWebUrl } from '../../../utils/links/parseWebUrl';

const originalUrl = global.URL;

afterAll(() => {
  global.URL = originalUrl;
});

test('the phone’s URL class leaves a non-ASCII host unencoded', () => {
  expect(new PhoneUrl('https://b\u0430nk.example').hostname).toBe('b\u0430nk.example');
});

describe.each([
  ['the phone’s URL', PhoneUrl],
  ['Node’s URL', NodeUrl],
])('with %s', (_name, UrlClass) => {
  beforeAll(() => {
    global.URL = UrlClass;
  });

  test('field report 2: lower-cases the scheme and host and keeps the case of the path', () => {
    expect(parseWebUrl('HTTPS://PAY.EXAMPLE.COM/7KQ2M').url).toBe('https://pay.example.com/7KQ2M');
  });

  test('field report 3: encodes a Cyrillic look-alike in both hostname and url', () => {
    expect(parseWebUrl('https://b\u0430nk.example/login')).toMatchObject({
      hostname: 'xn--bnk-6cd.example',
      url: 'https://xn--bnk-6cd.example/login',
    });
  });

  test.each([
    ['upper-case non-ASCII letters', 'https://BÄCKEREI.example', 'xn--bckerei-5wa.example'],
    ['a combining accent', 'https://ba\u0308ckerei.example', 'xn--bckerei-5wa.example'],
    ['a percent-encoded letter', 'https://b%D0%B0nk.example', 'xn--bnk-6cd.example'],
    ['full-width letters', 'https://ｂａｎｋ.example', 'bank.example'],
    ['an ideographic full stop', 'https://bank\u3002example', 'bank.example'],
    ['a soft hyphen', 'https://ba\u00adnk.example', 'bank.example'],
    ['a sharp s', 'https://straße.example', 'xn--strae-oqa.example'],
    ['user info', 'https://bank.example@login.example.net', 'login.example.net'],
    ['a backslash', 'https://files.example.net\\@bank.example', 'files.example.net'],
    ['a decimal IPv4 address', 'http://3221225985/', '192.0.2.1'],
    ['an IPv6 address', 'http://[2001:DB8::1]:8080/', '[2001:db8::1]'],
  ])('resolves the host with %s', (_description, text, expectedHostname) => {
    expect(parseWebUrl(text).hostname).toBe(expectedHostname);
  });

  test.each([
    'javascript:alert(1)',
    'file:///etc/hosts',
    'intent://scan/#Intent;end',
    'data:text/html,x',
    'kenlet://result/1',
    'https://',
    'https://bank\u202eelpmaxe.example',
    'https://bank.example\uff0f.example.net',
    'https://example.com\nSecond line',
    'https://example.com is our site',
  ])('rejects %j', (text) => {
    expect(parseWebUrl(text)).toBeNull();
  });

  test.each([
    ['https://example.com', []],
    ['https://b\u0430nk.example', [LinkWarning.LOOK_ALIKE]],
    ['https://xn--bnk-6cd.example', [LinkWarning.LOOK_ALIKE]],
    ['https://bank.example@example.net', [LinkWarning.USER_INFO]],
    ['http://example.com', [LinkWarning.UNENCRYPTED]],
  ])('lists the warnings of %s', (text, expectedWarnings) => {
    expect(parseWebUrl(text).warnings).toEqual(expectedWarnings);
  });

  test('returns a url from which a conforming parser reads the same hostname', () => {
    const unit = fc.constantFrom(...'ab.1@:/\\#?-äаß。／＠１', '%2f', '%40');
    const property = fc.property(fc.string({ unit }), (authority) => {
      const link = parseWebUrl(`https://${authority}`);
      fc.pre(link !== null);
      expect(new NodeUrl(link.url).hostname).toBe(link.hostname);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
