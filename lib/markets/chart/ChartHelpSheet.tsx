import { useLingui } from '@lingui/react/macro';

import { Disclaimer } from '@/lib/components/Disclaimer';
import { RuledSection } from '@/lib/components/RuledSection';
import { Sheet } from '@/lib/components/Sheet';

export function ChartHelpSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useLingui();
  return (
    <Sheet visible={visible} title={t`Cómo leer el gráfico`} onClose={onClose}>
      <RuledSection title={t`Velas`}>
        {t`Cada vela resume un periodo. El cuerpo va de la apertura al cierre: verde si subió, naranja si bajó. Las mechas marcan el máximo y el mínimo.`}
      </RuledSection>
      <RuledSection title={t`El día de mercado`}>
        {t`Empieza a las 5:00 p. m. de Nueva York, y el cambio de hoy se mide desde ese cierre. Las horas del gráfico son las de tu teléfono.`}
      </RuledSection>
      <RuledSection title={t`Datos económicos`}>
        {t`Un punto debajo de las velas señala un dato de importancia alta. Tócalo para ver el resultado.`}
      </RuledSection>
      <RuledSection title={t`Gestos`}>
        {t`Arrastra para ir al pasado, pellizca para acercar y mantén presionado para ver los precios de una vela.`}
      </RuledSection>
      <Disclaimer />
    </Sheet>
  );
}
