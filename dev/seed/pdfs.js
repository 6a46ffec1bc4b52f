import { PDFDocument, StandardFonts } from 'pdf-lib';
import sharp from 'sharp';

/** Each of `pages` is a list of `[heading, paragraph]` sections. */
async function createPdf(title, pages) {
  const pdf = await PDFDocument.create();
  const [regularFont, boldFont] = await Promise.all(
    [StandardFonts.Helvetica, StandardFonts.HelveticaBold].map((font) => pdf.embedFont(font)),
  );
  for (const sections of pages) {
    const page = pdf.addPage();
    page.drawText(title, { x: 64, y: 750, size: 26, font: boldFont });
    sections.forEach(([heading, paragraph], index) => {
      const y = 680 - index * 130;
      page.drawText(heading, { x: 64, y, size: 16, font: boldFont });
      page.drawText(paragraph, {
        x: 64,
        y: y - 28,
        size: 14,
        lineHeight: 21,
        maxWidth: 468,
        font: regularFont,
      });
    });
  }
  return Buffer.from(await pdf.save());
}

export const createLeasePdf = () =>
  createPdf('Residential lease', [
    [
      [
        '1. Parties',
        'Alder Property Group lets the home at 218 Alder Street to the tenant who has signed the last page.',
      ],
      [
        '2. Rent',
        'Rent is due each month on the day shown in Porchlight. Paying from a bank account carries no charge.',
      ],
      ['3. Deposit', 'One month of rent is held as a deposit and returned within 30 days of moving out.'],
    ],
    [
      [
        '4. Repairs',
        'The landlord keeps the plumbing, heating and wiring in working order. The tenant reports faults promptly.',
      ],
      ['5. Entry', 'Except in an emergency, the landlord gives 24 hours of notice before entering.'],
    ],
    [['6. Insurance', 'The tenant keeps a renters insurance policy in force for the whole tenancy.']],
  ]);

/** Creates a PDF with one full-page JPEG of noise, about 0.35 MB, on each page. */
export async function createScannedPdf(pageCount) {
  const pdf = await PDFDocument.create();
  const noise = { type: 'gaussian', mean: 200, sigma: 12 };
  const jpeg = await sharp({ create: { width: 1700, height: 2200, channels: 3, noise } })
    .jpeg({ quality: 65 })
    .toBuffer();
  for (let index = 0; index < pageCount; index += 1) {
    const page = pdf.addPage();
    page.drawImage(await pdf.embedJpg(Uint8Array.from(jpeg)), page.getSize());
  }
  return Buffer.from(await pdf.save());
}

export const createNoticePdf = () =>
  createPdf('Boiler inspection', [
    [
      [
        'What to expect',
        'Hot water will be off from 10 AM to noon next Tuesday for the yearly inspection. We do not need to enter your home.',
      ],
    ],
  ]);

export const createPolicyPdf = () =>
  createPdf('Harbor Mutual', [
    [
      [
        'Renters policy declarations',
        'Personal property is covered to $30,000 and liability to $100,000, with a $500 deductible.',
      ],
    ],
  ]);
