import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';

import { LinkRow } from './LinkRow';

interface ForgotPasswordLinkProps {
  /** Returns the address with which the reset form starts. */
  getEmail: () => string;
  /** For a screen that has no purpose left once the password is reset. */
  replacesScreen?: boolean;
}

export function ForgotPasswordLink({ getEmail, replacesScreen = false }: ForgotPasswordLinkProps) {
  const { t } = useLingui();

  function openReset() {
    const route = { pathname: '/reset-password', params: { email: getEmail() } };
    if (replacesScreen) router.replace(route);
    else router.navigate(route);
  }

  return <LinkRow links={[{ label: t`Olvidé mi contraseña`, onPress: openReset }]} />;
}
