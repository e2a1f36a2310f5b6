import type { BackgroundTask } from '../../src/lib/device';

const INTERVAL_MS = 60_000;

/** Runs the handler every minute while the tab is hidden. */
export function createBackgroundTask(): BackgroundTask {
  let currentHandler: (() => Promise<void>) | undefined;
  let timer: number | undefined;

  function runIfHidden(): void {
    if (document.hidden) currentHandler?.().catch(console.warn);
  }

  return {
    setHandler(handler) {
      currentHandler = handler;
    },
    async register() {
      window.clearInterval(timer);
      timer = window.setInterval(runIfHidden, INTERVAL_MS);
    },
    unregister: async () => window.clearInterval(timer),
  };
}
