import { EMAIL_CODE_LIFETIME_MINUTES } from '../shared/limits.js';

const TEMPLATES = new Map([
  [
    'en',
    (code) => ({
      subject: `${code} is your Kenlet code`,
      paragraphs: [
        'Enter this code in Kenlet to continue:',
        code,
        `It works once and expires in ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
        "If you didn't ask for a code, you can ignore this email.",
      ],
    }),
  ],
  [
    'es',
    (code) => ({
      subject: `${code} es tu código de Kenlet`,
      paragraphs: [
        'Escribe este código en Kenlet para continuar:',
        code,
        `Sirve una sola vez y caduca en ${EMAIL_CODE_LIFETIME_MINUTES} minutos. No lo compartas con nadie.`,
        'Si no pediste un código, puedes ignorar este correo.',
      ],
    }),
  ],
]);

/** `lang` is a language tag such as `es` or `es-MX`. A language without a template gets English. */
export function createCodeMessage(code, lang) {
  const [languageCode] = lang.toLowerCase().split('-');
  const createContent = TEMPLATES.get(languageCode) ?? TEMPLATES.get('en');
  const { subject, paragraphs } = createContent(code);
  return { subject, text: `${paragraphs.join('\n\n')}\n` };
}
