import type { Size } from '../types';

/** EXIF strings are often padded with spaces or NUL characters. */
function cleanExifText(text: string | null): string {
  return (text ?? '').replace(/[\0\s]+/g, ' ').trim();
}

/** The make and model, else the pixel size with the long edge first. */
export function getCameraKey(make: string | null, model: string | null, size: Size): string {
  const cleanMake = cleanExifText(make);
  const cleanModel = cleanExifText(model);
  // Many models repeat the brand: make `NIKON CORPORATION`, model `NIKON Z 6`.
  const brand = cleanMake.split(' ')[0].toLowerCase();
  const name = cleanModel.toLowerCase().startsWith(brand)
    ? cleanModel
    : `${cleanMake} ${cleanModel}`.trim();
  return name || `${Math.max(size.width, size.height)}x${Math.min(size.width, size.height)}`;
}
