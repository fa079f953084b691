import type { Language } from '@safety/core/languages';

import ca from '../../locales/ca.json';
import de from '../../locales/de.json';
import en from '../../locales/en.json';
import es from '../../locales/es.json';
import es419 from '../../locales/es-419.json';
import fr from '../../locales/fr.json';
import it from '../../locales/it.json';
import ja from '../../locales/ja.json';
import nl from '../../locales/nl.json';
import pt from '../../locales/pt.json';
import ru from '../../locales/ru.json';
import zh from '../../locales/zh.json';

export const translations = { 'es-419': es419, es, ca, en, fr, it, de, pt, nl, ru, ja, zh } satisfies Record<
  Language,
  object
>;
