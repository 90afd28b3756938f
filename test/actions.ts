import {buildAction, buildEvidence} from '../dev/builders';
import {createPlant} from './plant';

/** Returns bytes that start like a JPEG and differ by `seed`. */
export function createJpeg(seed = 0) {
  return Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, seed);
}

/** Returns a plant with the action "Replace motor DE bearing" and `photoCount` photos. */
export function createPlantWithAction({photoCount = 0, ...options} = {}) {
  const plant = createPlant(options);
  const {server, asset} = plant;
  const action = server.insertRecord(
    'action',
    buildAction(asset, options.action),
  );
  const photos = Array.from({length: photoCount}, (_, index) => {
    const mediaKey = `photo-${index}`;
    server.media.set(mediaKey, createJpeg(index));
    return server.insertRecord('evidence', buildEvidence(action, {mediaKey}));
  });
  return {...plant, action, photos};
}
