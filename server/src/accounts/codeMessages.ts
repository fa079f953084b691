import type { Language } from '@safety/core/languages';

interface CodeMessage {
  subject: string;
  /** Short enough for one SMS in UCS-2: 70 characters. */
  text: (code: string) => string;
}

const spanish: CodeMessage = {
  subject: 'Tu código de acceso',
  text: (code) => `${code} es tu código de Safety Alert. Vale 10 min. No lo compartas.`,
};

export const codeMessages: Record<Language, CodeMessage> = {
  'es-419': spanish,
  es: spanish,
  ca: {
    subject: "El teu codi d'accés",
    text: (code) => `${code} és el teu codi de Safety Alert. Val 10 min. No el comparteixis.`,
  },
  en: {
    subject: 'Your sign-in code',
    text: (code) => `${code} is your Safety Alert code. Valid 10 min. Do not share it.`,
  },
  fr: {
    subject: 'Votre code de connexion',
    text: (code) => `${code} : votre code Safety Alert, valable 10 min. Gardez-le secret.`,
  },
  it: {
    subject: 'Il tuo codice di accesso',
    text: (code) => `${code} è il tuo codice Safety Alert. Vale 10 min. Non condividerlo.`,
  },
  de: {
    subject: 'Dein Anmeldecode',
    text: (code) => `${code} ist dein Safety-Alert-Code. 10 Min. gültig. Nicht weitergeben.`,
  },
  pt: {
    subject: 'Seu código de acesso',
    text: (code) => `${code} é seu código do Safety Alert. Vale 10 min. Não compartilhe.`,
  },
  nl: {
    subject: 'Je inlogcode',
    text: (code) => `${code} is je Safety Alert-code. 10 min. geldig. Deel hem niet.`,
  },
  ru: {
    subject: 'Ваш код для входа',
    text: (code) => `${code} — код Safety Alert. Действует 10 мин. Никому не сообщайте.`,
  },
  ja: {
    subject: 'ログインコード',
    text: (code) => `${code} が Safety Alert のコードです。10分間有効です。他人に教えないでください。`,
  },
  zh: {
    subject: '您的登录验证码',
    text: (code) => `${code} 是您的 Safety Alert 验证码，10 分钟内有效。请勿告诉他人。`,
  },
};
