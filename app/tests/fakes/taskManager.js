const { phone } = globalThis;

export function defineTask(name, executor) {
  phone.definedTasks.set(name, executor);
}
