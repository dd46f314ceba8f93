import { useRef, useState } from 'react';

/** Runs one asynchronous action at a time, and reports its progress and its failure. */
export function useAsyncAction() {
  const [status, setStatus] = useState('idle');
  const isRunningRef = useRef(false);

  /** Resolves to true if `action` succeeded. */
  async function runAction(action) {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setStatus('busy');
    try {
      await action();
      setStatus('idle');
      return true;
    } catch {
      setStatus('failed');
      return false;
    } finally {
      isRunningRef.current = false;
    }
  }

  return { runAction, isBusy: status === 'busy', hasFailed: status === 'failed' };
}
