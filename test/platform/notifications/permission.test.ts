import { FakeNotificationSystem } from '../fakes/notificationSystem';
import { describeOnPlatform } from '../platforms';

let system;
let scheduler;

beforeEach(() => {
  system = new FakeNotificationSystem();
  scheduler = system.launchApp();
});

test('is undetermined before the first prompt', async () => {
  expect(await scheduler.getPermission()).toBe('undetermined');
});

test('getPermission shows no prompt', async () => {
  await scheduler.getPermission();
  expect(system.promptCount).toBe(0);
});

test('is granted after the user accepts the prompt', async () => {
  expect(await scheduler.requestPermission()).toBe('granted');
  expect(await scheduler.getPermission()).toBe('granted');
});

test('is denied after the user refuses the prompt', async () => {
  system.acceptsPrompt = false;
  expect(await scheduler.requestPermission()).toBe('denied');
  expect(await scheduler.getPermission()).toBe('denied');
});

test('is granted when the user allows it in system settings after a refusal', async () => {
  system.acceptsPrompt = false;
  await scheduler.requestPermission();
  system.allowInSettings();
  expect(await scheduler.getPermission()).toBe('granted');
});

describeOnPlatform('ios', () => {
  test('provisional authorization is granted', async () => {
    system.iosAuthorization = 'provisional';
    expect(await scheduler.getPermission()).toBe('granted');
  });

  test('one refusal is still denied in the next launch', async () => {
    system.acceptsPrompt = false;
    await scheduler.requestPermission();
    expect(await system.launchApp().getPermission()).toBe('denied');
  });
});

describeOnPlatform('android', () => {
  test('one refusal is undetermined in the next launch, which can prompt again', async () => {
    system.acceptsPrompt = false;
    await scheduler.requestPermission();
    expect(await system.launchApp().getPermission()).toBe('undetermined');
  });

  test('two refusals are still denied in the next launch', async () => {
    system.acceptsPrompt = false;
    await scheduler.requestPermission();
    await scheduler.requestPermission();
    expect(await system.launchApp().getPermission()).toBe('denied');
  });

  test('a blocked channel is denied', async () => {
    await scheduler.requestPermission();
    system.blockChannel();
    expect(await scheduler.getPermission()).toBe('denied');
  });

  test.each([32, 34])('a blocked app is denied on API level %i', async (apiLevel) => {
    system.androidApiLevel = apiLevel;
    system.isAndroidGranted = true;
    system.isAndroidAppBlocked = true;
    expect(await scheduler.getPermission()).toBe('denied');
  });

  test('is granted on API level 25, which has no channels', async () => {
    system.androidApiLevel = 25;
    expect(await scheduler.requestPermission()).toBe('granted');
  });
});
