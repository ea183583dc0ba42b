import { once } from 'node:events';
import { parentPort, Worker } from 'node:worker_threads';

/** Starts a thread whose script calls `answerCalls`. It answers in the order that it is called. */
export function startThread(script) {
  const worker = new Worker(script, { resourceLimits: { maxYoungGenerationSizeMb: 3 } });
  const callers = [];
  worker.on('message', ([result, failure]) => {
    const { resolve, reject } = callers.shift();
    if (failure) reject(Object.assign(new Error(failure.message), failure));
    else resolve(result);
  });
  return {
    call: (...inputs) =>
      new Promise((resolve, reject) => {
        worker.postMessage(inputs);
        callers.push({ resolve, reject });
      }),
    async stop() {
      worker.postMessage(null);
      await once(worker, 'exit');
    },
  };
}

export function answerCalls(answer) {
  parentPort.on('message', (inputs) => {
    if (!inputs) return parentPort.close();
    try {
      parentPort.postMessage([answer(...inputs)]);
    } catch ({ message, code }) {
      parentPort.postMessage([null, { message, code }]);
    }
  });
}
