import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Flag } from '@/lib/components/Flag';
import { Icon } from '@/lib/components/Icon';
import { Logo } from '@/lib/components/Logo';
import type { GradientName } from '@/lib/theme/colors';

import { SampleCard } from './SampleCard';

interface Slide {
  title: string;
  body: string;
  gradient: GradientName;
  sample: ReactNode;
}

export function useSlides(): Slide[] {
  const { t } = useLingui();
  return [
    {
      title: t`Los mercados,\nen español.`,
      body: t`Wall Street, la Fed, el oro y la economía de Puerto Rico, todos los días.`,
      gradient: 'gold',
      sample: (
        <>
          <SampleCard leading={<Flag country="US" size={28} />} title={t`Antes de la apertura`} />
          <SampleCard leading={<Flag country="PR" size={28} />} title={t`El petróleo y tu luz`} />
          <SampleCard leading={<Flag country="EU" size={28} />} title={t`El euro, nivel a nivel`} />
        </>
      ),
    },
    {
      title: t`El dato sale.\nTú lo entiendes.`,
      body: t`Alertas de IPC, empleo y la Fed, explicadas en español.`,
      gradient: 'green',
      sample: (
        <SampleCard
          leading={<Logo size={38} />}
          title={t`IPC de EE. UU.: 0.4%`}
          body={t`Por encima del consenso de 0.3%. Los precios subieron más de lo esperado.`}
        />
      ),
    },
    {
      title: t`Pregunta.\nAprende.`,
      body: t`Un asistente que explica cada término y herramientas para medir tu riesgo.`,
      gradient: 'violet',
      sample: (
        <>
          <SampleCard leading={<Icon name="message-circle" />} title={t`¿Qué es un stop loss?`} />
          <SampleCard
            leading={<Logo size={38} />}
            title={t`Tu límite de pérdida`}
            body={t`Es una orden que cierra la operación si el precio va en tu contra.`}
          />
        </>
      ),
    },
  ];
}
