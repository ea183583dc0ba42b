import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { isDevice } from 'expo-device';
import { defineTask } from 'expo-task-manager';
import { catchUp } from './state/alertFeed';
import { restoreSession } from './state/session';
import { recordFixes } from './state/walkRecorder';
import { toFix } from './utils/track';
import { WALK_TASK } from './utils/tracking';

// Defined as the bundle loads, because a background launch mounts no views.
const ALERTS_TASK = 'catch-up-on-alerts';

defineTask(WALK_TASK, async ({ data }) => recordFixes(data?.locations?.map(toFix) ?? []));

defineTask(ALERTS_TASK, async () => {
  try {
    const account = await restoreSession();
    if (account) await catchUp(account);
    return BackgroundTaskResult.Success;
  } catch {
    return BackgroundTaskResult.Failed;
  }
});

// A simulator schedules no background work.
if (isDevice) registerTaskAsync(ALERTS_TASK, { minimumInterval: 15 });
