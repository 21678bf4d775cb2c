import { MAX_IMAGE_BYTES, type ImageUpload } from '@oriole/domain';
import sharp from 'sharp';
import { inspectImage } from './inspectImage';

const STROKE = '<path d="M40 200 C120 20 200 280 300 120 S480 200 560 90" stroke="#111" stroke-width="3" fill="none"/>';

function drawSvg(shapes: string, width = 600, height = 300): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`);
}

function toUpload(bytes: Buffer, contentType: ImageUpload['contentType'] = 'image/png'): ImageUpload {
  return { contentType, base64: bytes.toString('base64') };
}

const renderPng = (svg: Buffer) => sharp(svg).png().toBuffer();
const renderJpeg = (svg: Buffer) => sharp(svg).flatten({ background: 'white' }).jpeg().toBuffer();

describe('a photo', () => {
  test('is stored as it was sent', async () => {
    const bytes = await renderJpeg(drawSvg(STROKE));

    expect(await inspectImage(toUpload(bytes, 'image/jpeg'), 'licence')).toEqual({
      image: { kind: 'licence', contentType: 'image/jpeg', bytes },
      refusal: null,
    });
  });

  test.each<[string, () => Promise<ImageUpload>]>([
    ['text', async () => toUpload(Buffer.from('not an image'))],
    ['an SVG', async () => toUpload(drawSvg(STROKE))],
    ['a JPEG declared as a PNG', async () => toUpload(await renderJpeg(drawSvg(STROKE)))],
    ['a truncated JPEG', async () => toUpload((await renderJpeg(drawSvg(STROKE))).subarray(0, -2000), 'image/jpeg')],
    ['a truncated PNG', async () => toUpload((await renderPng(drawSvg(STROKE))).subarray(0, 1000))],
    ['more than 25 million pixels', async () => toUpload(await renderPng(drawSvg('', 5100, 5000)))],
    [
      'more than MAX_IMAGE_BYTES',
      async () => toUpload(Buffer.concat([await renderPng(drawSvg(STROKE)), Buffer.alloc(MAX_IMAGE_BYTES)])),
    ],
  ])('is refused when it is %s', async (_, createUpload) => {
    expect(await inspectImage(await createUpload(), 'proof_photo')).toMatchObject({
      image: null,
      refusal: { code: 'invalid_image' },
    });
  });
});

describe('a signature', () => {
  const inspectSignature = async (svg: Buffer) => inspectImage(toUpload(await renderPng(svg)), 'signature');

  test.each([
    ['transparent', drawSvg('')],
    ['white', drawSvg('<rect width="600" height="300" fill="white"/>')],
    ['a single dot', drawSvg('<circle cx="300" cy="150" r="4"/>')],
    ['a single dot on a dense screen', drawSvg('<circle cx="900" cy="450" r="14"/>', 1800, 900)],
    ['a single dot, cropped to its edges', drawSvg('<circle cx="6" cy="6" r="6"/>', 12, 12)],
  ])('is blank when it is %s', async (_, svg) => {
    expect((await inspectSignature(svg)).refusal?.code).toBe('signature_blank');
  });

  test.each([
    ['one stroke', drawSvg(STROKE)],
    ['a small cross', drawSvg('<path d="M280 130 l40 40 m0 -40 l-40 40" stroke="#111" stroke-width="2"/>')],
    [
      'a thin stroke on a dense screen',
      drawSvg('<path d="M100 400 H1500" stroke="#111" stroke-width="1"/>', 2400, 900),
    ],
  ])('is accepted when it is %s', async (_, svg) => {
    expect((await inspectSignature(svg)).refusal).toBeNull();
  });

  test('is stored as dark ink on opaque white', async () => {
    const { image } = await inspectSignature(drawSvg(STROKE));

    const { isOpaque, channels } = await sharp(image?.bytes).stats();
    expect({ isOpaque, darkest: channels[0].min, lightest: channels[0].max }).toEqual({
      isOpaque: true,
      darkest: 0x11,
      lightest: 0xff,
    });
  });
});
