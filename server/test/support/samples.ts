import { PDFDocument, StandardFonts } from 'pdf-lib';
import sharp from 'sharp';

export async function samplePdf(pages = 1, heading = 'Lease') {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (let page = 1; page <= pages; page += 1) {
    pdf.addPage().drawText(`${heading}, page ${page}`, { x: 60, y: 740, size: 28, font });
  }
  return Buffer.from(await pdf.save());
}

/** A PDF of exactly `bytes`, filled up with a trailing comment. */
export async function pdfOfSize(bytes: number) {
  const pdf = await samplePdf();
  return Buffer.concat([pdf, Buffer.alloc(bytes - pdf.length, '%')]);
}

export function canvas(width = 320, height = 240, background = '#4a7a96') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export const samplePhoto = (background?: string) => canvas(320, 240, background).jpeg().toBuffer();

export const REQUEST = {
  category: 'plumbing',
  title: 'Kitchen tap drips',
  description: 'It has dripped since Monday.',
};
export const POST = { title: 'Ladder to borrow', body: 'Three metres, in the cellar.' };
export const DOCUMENT = { title: 'House rules', category: 'house_rules' };
