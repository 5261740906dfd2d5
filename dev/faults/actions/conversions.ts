import { createHash } from 'node:crypto';

import sharp from 'sharp';

import { listItemsByPrefix, pickFile } from './files';
import { unwrapResponse } from '../../../src/api/client';
import type { SeededRandom } from '../seeded-random';
import type { SimulatedPhone } from '../simulated-phone';

/** Each image has pixels of its own, so no two conversions have the same result. */
export async function uploadImage(phone: SimulatedPhone): Promise<void> {
  const name = `${phone.generateName('image')}.jpg`;
  const pixels = createHash('sha512').update(name).digest();
  const image = sharp(pixels, { raw: { width: 8, height: 8, channels: 1 } });
  const file = await pickFile(phone, { name, content: await image.jpeg().toBuffer() });
  await phone.account.uploadQueue.enqueueFiles([file], null);
}

/** Converts an image that has no conversion yet, and uploads the next one. */
export async function convertImage(phone: SimulatedPhone, random: SeededRandom): Promise<void> {
  const { api } = phone.account;
  const { items: jobs } = await unwrapResponse(api.GET('/convert'));
  const convertedIds = new Set(jobs.map(({ sourceId }) => sourceId));
  const images = await listItemsByPrefix(phone, `image-${phone.name}`);
  const source = random.drawItem(
    images.filter(({ id, name }) => name.endsWith('.jpg') && !convertedIds.has(id)),
  );
  // The job takes the id of its source, so drawing an image twice only repeats the request.
  await api.POST('/convert', { body: { id: source.id, sourceId: source.id, targetFormat: 'png' } });
  await uploadImage(phone);
}
