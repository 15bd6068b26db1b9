import type { MessageDescriptor } from '@lingui/core';
import { i18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { NativeFailure } from '@/modules/store-billing';

import type { Interruption } from './billing-service';

/** Values of Play Billing's `BillingClient.BillingResponseCode`. */
export const PlayResponseCode = {
  FEATURE_NOT_SUPPORTED: -2,
  SERVICE_DISCONNECTED: -1,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  BILLING_UNAVAILABLE: 3,
  ITEM_UNAVAILABLE: 4,
  ITEM_ALREADY_OWNED: 7,
  NETWORK_ERROR: 12,
} as const;

const CONNECTION_REASON = msg`No hay conexión con Google Play. Intenta de nuevo.`;
const UNKNOWN_REASON = msg`La tienda no pudo completar la operación. Intenta de nuevo.`;

// Play describes a failure only in English debug text, so its codes are translated here.
const PLAY_REASONS: Record<number, MessageDescriptor> = {
  [PlayResponseCode.FEATURE_NOT_SUPPORTED]: msg`Actualiza Google Play para poder suscribirte.`,
  [PlayResponseCode.SERVICE_DISCONNECTED]: CONNECTION_REASON,
  [PlayResponseCode.SERVICE_UNAVAILABLE]: CONNECTION_REASON,
  [PlayResponseCode.NETWORK_ERROR]: CONNECTION_REASON,
  [PlayResponseCode.BILLING_UNAVAILABLE]: msg`Google Play no pudo cobrar. Revisa tu cuenta y tu forma de pago.`,
  [PlayResponseCode.ITEM_UNAVAILABLE]: msg`Este plan no está disponible en Google Play.`,
  [PlayResponseCode.ITEM_ALREADY_OWNED]: msg`Ya tienes este plan en Google Play. Toca Restaurar.`,
};

export function convertFailure({ message, responseCode }: NativeFailure): Interruption {
  if (responseCode === PlayResponseCode.USER_CANCELED) {
    return { status: 'cancelled' };
  }
  const playReason = responseCode === undefined ? undefined : PLAY_REASONS[responseCode];
  return { status: 'failed', reason: message ?? i18n._(playReason ?? UNKNOWN_REASON) };
}
