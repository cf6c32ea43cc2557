const executors = new Map();

/** The tasks that the system knows, with their options. They outlast the app. */
export const registeredTasks = new Map();

export const defineTask = (name, executor) => void executors.set(name, executor);
export const getTaskOptionsAsync = async (name) => structuredClone(registeredTasks.get(name) ?? null);

/** The system wakes the app for a task. */
export function runTask(taskName, { data = null, error = null } = {}) {
  return executors.get(taskName)({ data, error, executionInfo: { taskName, eventId: "event" } });
}
