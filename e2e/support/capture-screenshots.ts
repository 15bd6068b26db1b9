// Usage: npm run capture:screenshots -- [domain...] [--width N]... [--theme T]... [--scene REGEX]
import { existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import * as v from 'valibot';

import { captureScene, type Variant } from './capture-scene';
import { writeContactSheets } from './contact-sheet';
import { Garita } from './garita';
import type { Scene } from './scene';

const SCENES_DIRECTORY = path.resolve('e2e/screenshots');
const OUTPUT_DIRECTORY = 'screenshots';

const { values: options, positionals: selectedDomains } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', multiple: true, default: ['390'] },
    theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    scene: { type: 'string', default: '' },
  },
});

const variants: Variant[] = options.theme.flatMap((theme) =>
  options.width.map((width) => ({
    theme: v.parse(v.picklist(['light', 'dark']), theme),
    width: Number(v.parse(v.pipe(v.string(), v.digits()), width)),
  })),
);

async function captureVariant(garita: Garita, domain: string, scenes: Scene[], variant: Variant) {
  const directory = path.join(OUTPUT_DIRECTORY, domain, `${variant.theme}-${variant.width}`);
  const phoneScreenshotPaths: string[] = [];
  for (const scene of scenes) {
    const screenshotPath = path.join(directory, `${scene.name}.png`);
    rmSync(screenshotPath, { force: true });
    try {
      await captureScene(garita, scene, variant, screenshotPath);
    } catch (error) {
      console.error(`Scene ${screenshotPath} failed: ${error}`);
      process.exitCode = 1;
    }
    await garita.closePages();
    if (scene.consolePath) {
      console.log(screenshotPath);
    } else if (existsSync(screenshotPath)) {
      phoneScreenshotPaths.push(screenshotPath);
    }
  }
  const sheetPaths = await writeContactSheets(garita.browser, phoneScreenshotPaths, directory);
  sheetPaths.forEach((sheetPath) => console.log(sheetPath));
}

/** Each domain gets a new server, so that one domain's scenes cannot change another's data. */
async function captureDomain(domain: string): Promise<void> {
  const { scenes }: { scenes: Scene[] } = await import(path.join(SCENES_DIRECTORY, `${domain}.ts`));
  const selectedScenes = scenes.filter((scene) => new RegExp(options.scene).test(scene.name));
  const garita = new Garita();
  try {
    await garita.start();
    for (const variant of variants) {
      await captureVariant(garita, domain, selectedScenes, variant);
    }
  } finally {
    await garita.stop();
  }
}

async function captureDomains(): Promise<void> {
  const allDomains = readdirSync(SCENES_DIRECTORY).map((name) => path.basename(name, '.ts'));
  for (const domain of selectedDomains.length > 0 ? selectedDomains : allDomains) {
    await captureDomain(domain);
  }
}

void captureDomains();
