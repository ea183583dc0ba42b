import { randomUUID } from 'node:crypto';

const { phone, host } = globalThis;

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

const imageOf = (width, height) => ({
  width,
  height,
  release() {},
  async saveAsync({ format = SaveFormat.JPEG } = {}) {
    const uri = `file:///cache/ImageManipulator/${randomUUID()}.${format}`;
    const picture = host.sharp({ create: { width, height, channels: 3, background: 'tan' } });
    phone.files.set(uri, await picture.toFormat(format).toBuffer());
    return { uri, width, height };
  },
});

export const ImageManipulator = {
  manipulate(uri) {
    let { width, height } = JSON.parse(phone.files.get(uri));
    const context = {
      /** A side that is left out keeps the ratio. */
      resize(size) {
        const ratio = width / height;
        width = Math.round(size.width ?? size.height * ratio);
        height = Math.round(size.height ?? size.width / ratio);
        return context;
      },
      release() {},
      renderAsync: async () => imageOf(width, height),
    };
    return context;
  },
};
