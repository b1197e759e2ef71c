// Installs the product outside the checkout, as a property office would, and does the main job with it.
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { execa } from 'execa';
import { expect, inject, test } from 'vitest';
import { Device, PHONE } from '../e2e/support/device';
import { doMainJob, NEWCOMER } from '../e2e/support/mainJob';
import { launchOptions } from '../scripts/lib/browser';
import { ROOT } from '../scripts/lib/paths';
import { emulatorSignIn } from '../server/test/support/client';
import { startProcess } from '../server/test/support/processes';

// npm hands its own settings down to a script, and they would steer the installation.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(npm_|NODE_ENV$|VITEST|TEST$)/.test(name)),
);

const SOURCES = {
  'npm pack': async (folder) => {
    await execa('npm', ['pack', '--pack-destination', folder], { cwd: ROOT, env, extendEnv: false });
    return join(folder, `tenant-resident-${process.env.npm_package_version}.tgz`);
  },
  'a git URL': async () => `git+file://${ROOT}`,
};

test.concurrent.for(Object.keys(SOURCES))(
  'installed from %s, `tenant-resident serve` does the main job',
  async (source, { onTestFinished }) => {
    const folder = await mkdtemp(join(tmpdir(), 'tenant-resident-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    const office = join(folder, 'office');
    await mkdir(office);
    await writeFile(join(office, 'package.json'), '{}');
    await execa('npm', ['install', await SOURCES[source](folder)], { cwd: office, env, extendEnv: false });

    const command = join(office, 'node_modules/.bin/tenant-resident');
    const settings = { ...inject('emulator'), DATA_DIR: join(office, 'data') };
    const run = (...args) => execa(command, args, { cwd: office, env: settings });
    const { id } = JSON.parse(
      (await run('add-building', '--name', 'Maple Court', '--street', '12 Maple Street', '--units', '3B,4A', '--json'))
        .stdout,
    );
    await run('add-staff', '--building', id, '--email', 'office@example.test');

    const server = await startProcess(settings, [command, 'serve']);
    onTestFinished(() => server.stop());
    const browser = await chromium.launch(launchOptions());
    onTestFinished(() => browser.close());
    const [staff, resident] = [new Device(await browser.newPage(PHONE)), new Device(await browser.newPage(PHONE))];
    for (const { page } of [staff, resident]) await page.goto(server.url);
    await staff.signIn('office@example.test', 'Caretaker');
    await doMainJob(staff, resident);

    const newcomer = await emulatorSignIn(settings.FIREBASE_AUTH_EMULATOR_HOST, server, NEWCOMER);
    expect(await newcomer.ok('getHome')).toMatchObject({
      requests: [{ status: 'in_progress' }],
      posts: [{ title: 'Ladder to borrow' }],
      document: { title: 'Lease of 4A' },
    });
  },
);
