import { useLingui } from '@lingui/react/macro';

import { Text, type TextProps } from './Text';

export function Disclaimer(props: Pick<TextProps, 'align' | 'style'>) {
  const { t } = useLingui();
  return (
    <Text variant="footnote" color="textTertiary" {...props}>
      {t`Contenido educativo. No es asesoría financiera. Operar implica riesgo de pérdida.`}
    </Text>
  );
}
