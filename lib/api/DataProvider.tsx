import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import type { Transport } from '@/lib/services/transport/transport';

import type { ApiClient } from './api-client';
import { DataLayer } from './data-layer';

const DataLayerContext = createContext<DataLayer | null>(null);

interface DataProviderProps {
  apiUrl: string;
  transport: Transport;
  children: ReactNode;
}

export function DataProvider({ apiUrl, transport, children }: DataProviderProps) {
  const [dataLayer] = useState(() => new DataLayer(apiUrl, transport));

  useEffect(() => dataLayer.start(), [dataLayer]);

  return (
    <DataLayerContext value={dataLayer}>
      <QueryClientProvider client={dataLayer.queryClient}>{children}</QueryClientProvider>
    </DataLayerContext>
  );
}

export function useDataLayer(): DataLayer {
  const dataLayer = use(DataLayerContext);
  if (!dataLayer) throw new Error('useDataLayer must be called inside DataProvider');
  return dataLayer;
}

/** Returns the API client, whose identity never changes. */
export function useApi(): ApiClient {
  return useDataLayer().api;
}
