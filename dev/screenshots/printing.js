import { join } from 'node:path';

/** Prints the page that a Share button produces, as the phone does with expo-print. */
export async function printSharedRecord({ app, outputDirectory }, controlName, name) {
  const { bytes } = await app.readSharedFile(controlName);
  const page = await app.page.context().newPage();
  await page.setContent(bytes.toString());
  await page.pdf({ path: join(outputDirectory, `${name}.pdf`), format: 'Letter' });
  await page.close();
}
