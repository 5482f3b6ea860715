import { createCanvas, loadImage } from '@napi-rs/canvas';

const MAP_IMAGE_COLOUR = [200, 230, 180];

const GRID_SPACING = 100;

/**
 * A pale green image with a grid, in the size and format that `document` names. Each of `marks`,
 * `{ x, y, radius, colour }`, is a disc.
 */
export function createMapImage({ imageWidth, imageHeight, imageUri = 'image.jpg' }, marks = []) {
  const canvas = createCanvas(imageWidth, imageHeight);
  const context = canvas.getContext('2d');
  context.fillStyle = `rgb(${MAP_IMAGE_COLOUR})`;
  context.fillRect(0, 0, imageWidth, imageHeight);
  context.fillStyle = '#A5CD96';
  for (let x = GRID_SPACING; x < imageWidth; x += GRID_SPACING) {
    context.fillRect(x - 1, 0, 2, imageHeight);
  }
  for (let y = GRID_SPACING; y < imageHeight; y += GRID_SPACING) {
    context.fillRect(0, y - 1, imageWidth, 2);
  }
  for (const { x, y, radius = 4, colour = '#FF0000' } of marks) {
    context.fillStyle = colour;
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
  }
  return canvas.toBuffer(imageUri.endsWith('.png') ? 'image/png' : 'image/jpeg');
}

/** Coordinates in and out are pixels divided by `pixelsPerUnit`. Colours are `[r, g, b]`. */
export function createRaster(canvas, pixelsPerUnit = 1) {
  const { width, height } = canvas;
  const { data } = canvas.getContext('2d').getImageData(0, 0, width, height);
  const getPixel = (index) => [data[index * 4], data[index * 4 + 1], data[index * 4 + 2]];
  return {
    width,
    height,
    data,
    encodePng: () => canvas.toBuffer('image/png'),
    getColour: ({ x, y }) =>
      getPixel(Math.floor(y * pixelsPerUnit) * width + Math.floor(x * pixelsPerUnit)),
    /** Null when no pixel's colour satisfies `isMatch`. */
    findCentroid(isMatch) {
      let [sumX, sumY, matchCount] = [0, 0, 0];
      for (let index = 0; index < width * height; index++) {
        if (!isMatch(getPixel(index))) continue;
        sumX += (index % width) + 0.5;
        sumY += Math.floor(index / width) + 0.5;
        matchCount++;
      }
      const divisor = matchCount * pixelsPerUnit;
      return matchCount === 0 ? null : { x: sumX / divisor, y: sumY / divisor };
    },
  };
}

/** Decodes a PNG or JPEG, resampled to `size` if given. */
export async function readImage(bytes, size = null) {
  const image = await loadImage(bytes);
  const { width, height } = size ?? image;
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'medium';
  context.drawImage(image, 0, 0, width, height);
  return createRaster(canvas);
}
