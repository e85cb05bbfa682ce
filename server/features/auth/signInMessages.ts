import type { Language } from '../../../src/domain/common/language';

export function composeSignInMessage(code: string, language: Language) {
  if (language === 'tr') {
    return {
      subject: `Marksheaf giriş kodunuz: ${code}`,
      text: `Marksheaf giriş kodunuz: ${code}\n\nKod 10 dakika geçerlidir. Siz istemediyseniz bu iletiyi yok sayın.`,
    };
  }
  return {
    subject: `Your Marksheaf sign-in code: ${code}`,
    text: `Your Marksheaf sign-in code: ${code}\n\nIt is valid for 10 minutes. If you did not ask for it, ignore this message.`,
  };
}
