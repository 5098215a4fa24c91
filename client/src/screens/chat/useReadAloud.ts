import { useTranslation } from 'react-i18next';
import { useAudio } from '../../audio/context';
import { pictogramsOf } from '../../chat/pictograms';

const CYRILLIC = /[\u0400-\u04FF]/;

/** For a child who cannot read. Where the phone has no voice for the words, the foal suggests asking a grown-up. */
export function useReadAloud() {
  const { i18n } = useTranslation();
  const audio = useAudio();

  return async (body: string) => {
    const drawn = pictogramsOf(body);
    // Mongolian is often typed in Latin letters too.
    const locale = CYRILLIC.test(body) || i18n.language === 'mn' ? 'mn' : 'en';
    if (drawn) {
      await audio.say(`chat.say.${drawn[0].meaning}`, 'little');
    } else {
      await audio.readText(body, locale, 'chat.say.askToRead');
    }
  };
}
