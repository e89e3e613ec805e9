import which from 'which';

export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (executablePath) return executablePath;
  throw new Error(
    `Chromium was not found (tried ${commands.join(', ')}). Install it, or set CHROMIUM_PATH to its executable.`,
  );
}
