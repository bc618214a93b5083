import assert from 'node:assert/strict';
import { launchProfile, openPreview } from '../../scripts/browserProfile';

const FIRST_DAY_MS = Date.UTC(2027, 1, 1, 12);
const DAY_MS = 86_400_000;

/** The preview in a browser whose profile outlives a kill. */
export class KillableApp {
  launchCount = 0;

  constructor(profileDirectory, baseURL) {
    this.profileDirectory = profileDirectory;
    this.baseURL = baseURL;
  }

  /** Each launch is on a new day, so Today's list starts empty and a backup is due. */
  async launchBrowser() {
    this.now = new Date(FIRST_DAY_MS + this.launchCount++ * DAY_MS);
    this.context = await launchProfile(this.profileDirectory, this.baseURL);
    await this.context.clock.install({ time: this.now });
    this.page = await this.context.newPage();
  }

  async open() {
    await openPreview(this.page);
    await this.page.getByTestId('today-total').waitFor();
  }

  async launch() {
    await this.launchBrowser();
    await this.open();
  }

  /** Sends SIGKILL to every process of the browser as soon as `waitForMoment` resolves. */
  async killAfter(waitForMoment) {
    // The browser reports its own processes, so no other process is signalled.
    const session = await this.context.browser().newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const result = await waitForMoment();

    const contextClosed = this.context.waitForEvent('close');
    for (const { id } of processInfo) killProcess(id);
    await contextClosed;
    return result;
  }

  queryValues(sql, fileName = 'brimful.db') {
    return this.page.evaluate((query) => brimfulStorage.queryFile(...query), [fileName, sql]);
  }

  async listFileNames() {
    const files = await this.page.evaluate(() => brimfulStorage.listFiles());
    return files.map(({ name }) => name);
  }

  /** `integrity_check` does not compare the totals with the entries. */
  async assertIntact(fileName) {
    assert.deepEqual(await this.queryValues('PRAGMA integrity_check', fileName), ['ok']);
    assert.deepEqual(
      await this.queryValues('SELECT totalMl FROM DailyTotal ORDER BY dayKey', fileName),
      await this.queryValues('SELECT sum(amountMl) FROM WaterEntry GROUP BY dayKey', fileName),
    );
  }
}

function killProcess(processId) {
  try {
    process.kill(processId, 'SIGKILL');
  } catch (error) {
    // A child process may already have exited with the browser process.
    if (error.code !== 'ESRCH') throw error;
  }
}
