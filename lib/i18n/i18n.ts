// Hermes has no Intl.PluralRules, which Lingui needs for plurals.
import 'intl-pluralrules';

import { i18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';

import { messages } from './locales/es/messages';

/** Numbers are written as in Puerto Rico (5,000.00) on every device. */
export const FORMAT_LOCALE = 'es-PR';

i18n.setMessagesCompiler(compileMessage);
i18n.loadAndActivate({ locale: 'es', locales: [FORMAT_LOCALE], messages });

export { i18n };
