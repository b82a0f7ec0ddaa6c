import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { countStatuses } from '../../../__tests__/support';
import {
  createImage,
  createQuestionServer,
  getThread,
  listPhotoFiles,
  postAction,
  postPhoto,
} from '../../../__tests__/support/questions';

let api, farmer, expert, question;

beforeEach(async () => {
  ({ api, farmer, expert, question } = await createQuestionServer());
});

describe('POST /questions/:id/photos', () => {
  it('accepts the file before the id', async () => {
    const id = randomUUID();
    const { body } = await postPhoto(farmer, question, { id, fieldNames: ['photo', 'id'] });
    expect(body.photos).toEqual([`/questions/${question.id}/photos/${id}`]);
  });

  async function getStoredMetadata(image) {
    const bytes = await image.jpeg().toBuffer();
    const { photos } = (await postPhoto(farmer, question, { bytes })).body;
    return sharp((await expert.get(photos[0])).body).metadata();
  }

  it('applies the EXIF orientation', async () => {
    const image = createImage(40, 30).withMetadata({ orientation: 6 });

    expect(await getStoredMetadata(image)).toMatchObject({ width: 30, height: 40 });
  });

  it('removes the EXIF data', async () => {
    const image = createImage().withExif({ IFD3: { GPSLatitudeRef: 'N' } });

    expect((await getStoredMetadata(image)).exif).toBeUndefined();
  });

  it('keeps one readable file when an id is sent concurrently', async () => {
    const id = randomUUID();
    await countStatuses(4, () => postPhoto(farmer, question, { id }));
    const { photos } = await getThread(farmer, question);
    expect(await listPhotoFiles(api)).toHaveLength(1);
    expect((await farmer.get(photos[0])).status).toBe(200);
  });

  it('keeps three files of five concurrent photos', async () => {
    expect(await countStatuses(5, () => postPhoto(farmer, question))).toEqual({ 200: 3, 409: 2 });
    expect(await listPhotoFiles(api)).toHaveLength(3);
  });

  it('accepts a repeat of the third photo', async () => {
    const ids = [randomUUID(), randomUUID(), randomUUID()];
    for (const id of ids) await postPhoto(farmer, question, { id });
    expect((await postPhoto(farmer, question, { id: ids[2] })).body.photos).toHaveLength(3);
  });

  it('leaves no file when the question is closed', async () => {
    await postAction(farmer, question, 'close');
    expect((await postPhoto(farmer, question)).body.code).toBe('question_closed');
    expect(await listPhotoFiles(api)).toEqual([]);
  });

  it.each([
    ['text', 'not a photo'],
    ['an empty file', ''],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('refuses %s as invalid_image', async (_, content) => {
    expect((await postPhoto(farmer, question, { bytes: Buffer.from(content) })).body.code).toBe(
      'invalid_image',
    );
  });

  it('refuses a truncated JPEG', async () => {
    const jpeg = await createImage(800, 600).jpeg().toBuffer();
    const bytes = jpeg.subarray(0, jpeg.length / 2);
    expect((await postPhoto(farmer, question, { bytes })).body.code).toBe('invalid_image');
  });

  it('refuses a file over 10 MB', async () => {
    const bytes = Buffer.alloc(10 * 1024 * 1024 + 1);
    expect((await postPhoto(farmer, question, { bytes })).body).toEqual({
      code: 'photo_too_large',
      message: expect.stringContaining('10 MB'),
    });
  });

  it('refuses an image over 50 megapixels', async () => {
    const bytes = await createImage(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer();
    expect((await postPhoto(farmer, question, { bytes })).body).toEqual({
      code: 'photo_too_large',
      message: expect.stringContaining('50 megapixels'),
    });
  });

  it.each([[['id']], [['photo']], [['id', 'photo', 'photo']]])(
    'refuses a form with the fields %j',
    async (fieldNames) => {
      expect((await postPhoto(farmer, question, { fieldNames })).body.code).toBe(
        'validation_failed',
      );
    },
  );

  it.each(['multipart/form-data', 'multipart/form-data; boundary=x'])(
    'refuses a malformed body of type %s',
    async (contentType) => {
      const response = await farmer.post(`/questions/${question.id}/photos`, '--x\r\nbroken', {
        'content-type': contentType,
      });
      expect(response.status).toBe(400);
    },
  );
});
