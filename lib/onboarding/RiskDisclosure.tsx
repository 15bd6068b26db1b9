import { useLingui } from '@lingui/react/macro';

import { RuledSection } from '@/lib/components/RuledSection';

export function RiskDisclosure() {
  const { t } = useLingui();
  return (
    <>
      <RuledSection title={t`Contenido educativo`}>
        {t`Las noticias, los análisis y el asistente están para informarte y enseñarte.`}
      </RuledSection>
      <RuledSection title={t`No es asesoría financiera`}>
        {t`Nada en Garita es una recomendación de compra o de venta. Las decisiones son tuyas.`}
      </RuledSection>
      <RuledSection title={t`Operar implica riesgo de pérdida`}>
        {t`Puedes perder parte o todo tu dinero. Lo ocurrido antes no anticipa lo que pasará.`}
      </RuledSection>
    </>
  );
}
