import type { Schemas } from '@chalkline/api';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useRuntime } from '@/hooks/useRuntime';

const POLL_INTERVAL_MS = 1_000;

interface DataExportState {
  dataExport: Schemas['DataExport'] | null;
  isPreparing: boolean;
  isRequesting: boolean;
  /** Why the last start or download failed. */
  error: unknown;
  startExport: () => void;
  downloadExport: () => void;
}

/** Follows the account's latest export while the screen is focused. */
export function useDataExport(token: string): DataExportState {
  const { services, syncEngine } = useRuntime();
  const { api, openUrl } = services;
  const [dataExport, setDataExport] = useState<Schemas['DataExport'] | null>(null);
  const [isRequesting, setIsRequesting] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const isPreparing =
    dataExport !== null && dataExport.status !== 'done' && dataExport.status !== 'failed';

  useFocusEffect(
    useCallback(() => {
      // A failed refresh keeps the last known state; the buttons report their own failures.
      const refreshExport = (): void =>
        void api.getLatestExport(token).then(
          (body) => setDataExport(body.export),
          () => {},
        );
      refreshExport();
      if (!isPreparing) return;
      const interval = setInterval(refreshExport, POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [api, token, isPreparing]),
  );

  const runRequest = (request: () => Promise<void>): void => {
    setError(null);
    setIsRequesting(true);
    void request()
      .catch(setError)
      .finally(() => setIsRequesting(false));
  };

  return {
    dataExport,
    isPreparing,
    isRequesting,
    error,
    startExport: () =>
      runRequest(async () => {
        await syncEngine.syncNow();
        setDataExport(await api.createExport(token));
      }),
    // A link expires within minutes, so each download asks for a new one.
    downloadExport: () =>
      runRequest(async () => {
        const latestExport = (await api.getLatestExport(token)).export;
        setDataExport(latestExport);
        if (latestExport?.downloadUrl) await openUrl(latestExport.downloadUrl);
      }),
  };
}
