const { phone } = globalThis;

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export async function registerTaskAsync(name, options = {}) {
  if (!phone.definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
  if (!phone.registeredTasks.has(name))
    phone.registeredTasks.set(name, { type: 'refresh', options });
}
