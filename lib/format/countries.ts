import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { i18n } from '@/lib/i18n/i18n';

// Hermes has no Intl.DisplayNames. The order is that of the pickers.
const COUNTRY_NAMES: Record<string, MessageDescriptor> = {
  US: msg`Estados Unidos`,
  PR: msg`Puerto Rico`,
  MX: msg`México`,
  BR: msg`Brasil`,
  EU: msg`Zona euro`,
  DE: msg`Alemania`,
  ES: msg`España`,
  FR: msg`Francia`,
  IT: msg`Italia`,
  GB: msg`Reino Unido`,
  CH: msg`Suiza`,
  CA: msg`Canadá`,
  JP: msg`Japón`,
  CN: msg`China`,
  AU: msg`Australia`,
  NZ: msg`Nueva Zelanda`,
  UN: msg`Internacional`,
};

/** The countries of the calendar's events. EU is the euro area and UN a worldwide event. */
export const COUNTRY_CODES = Object.keys(COUNTRY_NAMES);

/** Returns `countryCode` itself for a country that this version does not know. */
export function getCountryName(countryCode: string): string {
  const name = COUNTRY_NAMES[countryCode];
  return name ? i18n._(name) : countryCode;
}
