const started = new Set();

for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...inputs) => {
    const timer = start(...inputs);
    started.add(timer);
    return timer;
  };
}

/** Timers die with a phone's process. Here they would run on into the next test. */
export function stopTimers() {
  started.forEach((timer) => clearTimeout(timer));
  started.clear();
}
