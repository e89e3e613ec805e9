import { findChromium } from './findChromium';

try {
  findChromium();
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
