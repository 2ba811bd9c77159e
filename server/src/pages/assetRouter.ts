import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';

const FONT_NAMES = ['inter', 'ibm-plex-mono'];

/** Fonts are served from here, so that a page makes no request to a third party. */
export function createAssetRouter(): Router {
  const router = Router();
  for (const fontName of FONT_NAMES) {
    const stylesheetPath = createRequire(import.meta.url).resolve(`@fontsource/${fontName}`);
    router.use(`/fonts/${fontName}`, express.static(dirname(stylesheetPath), { maxAge: '30d' }));
  }
  return router.use(express.static(fileURLToPath(new URL('assets', import.meta.url))));
}
