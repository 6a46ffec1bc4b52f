import { readEnvironment } from '../src/config/environment.js';

// EAS Build runs this first, so a missing variable fails the build and not the app's launch.
try {
  readEnvironment();
} catch (error) {
  console.error(`${error.message}. EAS does not upload .env.local; set them with \`eas env:push\`.`);
  process.exit(1);
}
