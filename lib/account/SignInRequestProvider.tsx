import { createContext, type ReactNode, use, useState } from 'react';

/** What a guest was doing when the app asked them to sign in. */
export interface SignInRequest {
  action?: () => void;
  /** A Spanish sentence that the sign-in screen shows. */
  reason?: string;
}

// Two contexts, so that the many components that only make requests never render again for one.
const RequestContext = createContext<SignInRequest | null>(null);
const SetRequestContext = createContext<(request: SignInRequest | null) => void>(() => {});

export function SignInRequestProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<SignInRequest | null>(null);
  return (
    <SetRequestContext value={setRequest}>
      <RequestContext value={request}>{children}</RequestContext>
    </SetRequestContext>
  );
}

export function useSignInRequest(): SignInRequest | null {
  return use(RequestContext);
}

export function useSetSignInRequest(): (request: SignInRequest | null) => void {
  return use(SetRequestContext);
}
