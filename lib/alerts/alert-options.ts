import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Schemas } from '@/lib/api/api-types';

interface AlertOption<Value> {
  value: Value;
  title: MessageDescriptor;
  subtitle: MessageDescriptor;
}

export const EVENT_TYPE_OPTIONS: AlertOption<Schemas['EventType']>[] = [
  { value: 'CPI', title: msg`Inflación`, subtitle: msg`Precios al consumidor (IPC)` },
  { value: 'NFP', title: msg`Empleo de EE. UU.`, subtitle: msg`Nóminas no agrícolas (NFP)` },
  { value: 'FED', title: msg`Tasa de la Fed`, subtitle: msg`Decisiones de tasas` },
  { value: 'FOMC', title: msg`Comité de la Fed`, subtitle: msg`Comunicados y minutas (FOMC)` },
  { value: 'GDP', title: msg`Crecimiento`, subtitle: msg`Producto interno bruto (PIB)` },
  { value: 'ECB', title: msg`Banco Central Europeo`, subtitle: msg`Tasas y comunicados (BCE)` },
  { value: 'other', title: msg`Otros datos`, subtitle: msg`El resto del calendario` },
];

export const IMPORTANCE_OPTIONS: AlertOption<number>[] = [
  { value: 3, title: msg`Alta`, subtitle: msg`Solo lo que mueve el mercado` },
  { value: 2, title: msg`Media`, subtitle: msg`Importancia media y alta` },
  { value: 1, title: msg`Baja`, subtitle: msg`Todos los datos que elegiste` },
];

export const BRIEFING_OPTIONS: AlertOption<Schemas['BriefingKind']>[] = [
  { value: 'premarket', title: msg`Pre-Market`, subtitle: msg`Antes de que abra Nueva York` },
  { value: 'close', title: msg`Cierre`, subtitle: msg`Al terminar la sesión` },
];

/** Returns `values` with `value` removed if it is present, and added otherwise. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
