import { createBackgroundTasks } from './background-tasks';
import { BackgroundSession } from '../../modules/background-session/background-session';

jest.mock('expo', () => ({
  requireOptionalNativeModule: (name) =>
    name === 'BackgroundSession' ? { addListener: jest.fn(), finishTask: jest.fn() } : null,
}));
jest.mock('expo-background-task', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

function wakeApp(task) {
  createBackgroundTasks().defineTask(task);
  const [, listener] = BackgroundSession.addListener.mock.lastCall;
  return listener({ taskId: 'wake' });
}

it('keeps iOS from suspending the app while the task runs', () => {
  wakeApp(() => new Promise(() => undefined));

  expect(BackgroundSession.finishTask).not.toHaveBeenCalled();
});

it('lets iOS suspend the app after a task that failed', async () => {
  await expect(wakeApp(() => Promise.reject(new Error('Disk full')))).rejects.toThrow('Disk full');

  expect(BackgroundSession.finishTask).toHaveBeenCalledWith('wake');
});
