import type { AxiosAdapter } from 'axios';

export interface StreamRequest {
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

/** The part of a fetch Response that reading an event stream needs. */
export interface StreamResponse {
  status: number;
  body: { getReader(): { read(): Promise<{ done: boolean; value?: Uint8Array }> } } | null;
  json(): Promise<unknown>;
}

/** The app's access to the network. */
export interface Transport {
  /** Sends the requests whose response is read whole. */
  adapter: AxiosAdapter;
  /** Sends the requests whose response is read as it arrives. */
  fetchStream(url: string, request: StreamRequest): Promise<StreamResponse>;
  /** Calls listener with the current state and each change. Returns the unsubscribe function. */
  subscribeToNetwork(listener: (hasNetwork: boolean) => void): () => void;
}
