import assert from 'node:assert/strict';
import { openPreview, withProfileDirectory } from '../../scripts/browserProfile';
import { startPreviewServer } from '../../scripts/previewServer';
import { KillableApp } from './KillableApp';
import {
  killDuringBackups,
  killDuringMigrations,
  killDuringRestores,
} from './killDuringMaintenance';
import { killDuringWrites } from './killDuringWrites';

const SCENARIOS = {
  writes: killDuringWrites,
  backup: killDuringBackups,
  migration: killDuringMigrations,
  restore: killDuringRestores,
};

async function runScenario(name, app) {
  await app.launchBrowser();
  try {
    await openPreview(app.page);
    const { killCount, interruptionCount } = await SCENARIOS[name](app);
    assert.ok(interruptionCount > 0, `No kill interrupted the operation: scenario=${name}`);
    console.log(`Passed: ${interruptionCount} of ${killCount} kills interrupted the ${name}.`);
  } finally {
    await app.context.close();
  }
}

/** Runs the scenarios that the command line names, or all of them. */
async function runCrashTest() {
  const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SCENARIOS);
  const server = await startPreviewServer();
  try {
    for (const name of names) {
      await withProfileDirectory((directory) =>
        runScenario(name, new KillableApp(directory, server.url)),
      );
    }
  } finally {
    server.close();
  }
}

void runCrashTest();
