import { Platform } from 'react-native';

/** Gives the function that stops listening. */
type Watch = (record: (error: unknown) => Promise<void>) => () => void;

interface RejectionTracker {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }): void;
}

const watchBrowser: Watch = (record) => {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('error', ({ error }) => void (error && record(error)), { signal });
  window.addEventListener('unhandledrejection', ({ reason }) => void record(reason), { signal });
  return () => listening.abort();
};

const watchPhone: Watch = (record) => {
  const usual = ErrorUtils.getGlobalHandler();
  // The usual handler ends the app on a fatal error, so the entry is stored first.
  ErrorUtils.setGlobalHandler(
    (error, isFatal) => void record(error).then(() => usual(error, isFatal)),
  );
  // React Native tracks rejections only in development.
  (HermesInternal as RejectionTracker).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_, reason) => ErrorUtils.getGlobalHandler()(reason, false),
  });
  return () => ErrorUtils.setGlobalHandler(usual);
};

/** Hears of errors outside rendering, which no error boundary sees. */
export const watchUncaughtErrors = Platform.OS === 'web' ? watchBrowser : watchPhone;
