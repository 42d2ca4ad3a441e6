export const PICTURE_SIZE = 50;

/** A square landscape illustration. Its colours are the picture's own, not the theme's. */
export interface PinPicture {
  skyColors: [top: string, horizon: string];
  sun: { cx: number; cy: number; r: number; fill: string };
  /** Back to front. */
  shapes: [fill: string, path: string][];
}

const SUNRISE: PinPicture = {
  skyColors: ['#6F6FC2', '#FFC27A'],
  sun: { cx: 27, cy: 26, r: 6.5, fill: '#FFF4D1' },
  shapes: [
    ['#D9806B', 'M0 31L8 26L15 30L22 28L30 32L40 25L50 30V50H0Z'],
    ['#8C4F63', 'M0 35Q8 30 17 35T34 36T50 34V50H0Z'],
    ['#472F4D', 'M0 44Q12 37 24 42T50 40V50H0Z'],
  ],
};

const MOUNTAIN_LAKE: PinPicture = {
  skyColors: ['#3F86D8', '#C4E3FA'],
  sun: { cx: 41, cy: 9, r: 3, fill: '#FFFFFF' },
  shapes: [
    ['#7E97B8', 'M24 35L39 17L50 28V35Z'],
    ['#F4F8FF', 'M39 17L44 22L41 21.5L39 24L37 21.5L34.5 22.5Z'],
    ['#5B7299', 'M0 35V29L7 22L11 25L20 10L40 35Z'],
    ['#43587D', 'M20 10L40 35H23L19 26L22 19Z'],
    ['#FFFFFF', 'M20 10L27 18.7L23.5 17.5L21.5 21L18.5 17.5L14.5 19.2Z'],
    ['#2C7CB5', 'M0 35H50V50H0Z'],
    ['#23608F', 'M3 35H40L21 48L12 40L8 41Z'],
    ['#24523F', 'M0 36V31Q8 32 17 36ZM50 36V31Q40 32 31 36Z'],
  ],
};

const FOREST_TRAIL: PinPicture = {
  skyColors: ['#8FD0D6', '#F3F3C4'],
  sun: { cx: 25, cy: 14, r: 4, fill: '#FFFDE8' },
  shapes: [
    ['#94C08E', 'M0 27Q12 18 25 25T50 22V50H0Z'],
    ['#5F9E62', 'M0 33Q24 26 50 32V50H0Z'],
    ['#EBD3A0', 'M14 50Q29 40 24 35Q22 32 27 29.5H29Q26 32 29 35Q36 42 30 50Z'],
    ['#357451', 'M16 18L21 29H19L22 35H10L13 29H11ZM36 19L41 29H39L42 35H31L33 29H31Z'],
    ['#1C4A38', 'M7 8L14 24H11L17 35H13L18 44H0V22ZM45 11L50 22V46H35L40 36H36L41 26H38Z'],
  ],
};

/** In route order. */
export const PIN_PICTURES = [SUNRISE, MOUNTAIN_LAKE, FOREST_TRAIL];
