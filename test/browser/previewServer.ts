import { execFileSync, spawn } from 'node:child_process';
import { resolve } from 'node:path';
import { stripVTControlCharacters } from 'node:util';

const PROJECT_DIRECTORY = resolve(__dirname, '../..');
const VITE_SCRIPT = 'node_modules/vite/bin/vite.js';
const CONFIG_ARGUMENTS = ['--config', 'dev/vite.config.mts'];

export interface PreviewServer {
  url: string;
  stop: () => void;
}

/** Builds the preview for production and serves it on a free port, unless PREVIEW_URL is set. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, stop: () => {} };
  }
  const options = { cwd: PROJECT_DIRECTORY, env: { ...process.env, NODE_ENV: 'production' } };
  execFileSync(process.execPath, [VITE_SCRIPT, 'build', ...CONFIG_ARGUMENTS], options);
  const server = spawn(process.execPath, [VITE_SCRIPT, 'preview', ...CONFIG_ARGUMENTS], {
    ...options,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const url = await new Promise<string>((resolveUrl, reject) => {
    server.on('exit', code => reject(new Error(`vite preview exited with code ${code}`)));
    server.stdout.on('data', output => {
      const match = /http:\/\/localhost:\d+\//.exec(stripVTControlCharacters(String(output)));
      if (match) {
        resolveUrl(match[0]);
      }
    });
  });
  return { url, stop: () => server.kill() };
}
