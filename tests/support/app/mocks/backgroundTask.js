import { phone } from '../phone';

export const BackgroundTaskStatus = { Restricted: 1, Available: 2 };
export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const getStatusAsync = async () =>
  phone.isBackgroundRestricted ? BackgroundTaskStatus.Restricted : BackgroundTaskStatus.Available;
export const registerTaskAsync = async (name) => phone.registeredTasks.add(name);
export const unregisterTaskAsync = async (name) => phone.registeredTasks.delete(name);
