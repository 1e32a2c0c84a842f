// Finds and configures the system's Chromium.
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const directories = process.env.PATH.split(delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  return executablePath;
}

export function buildLaunchOptions(extraArguments = []) {
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', ...extraArguments],
  };
}
