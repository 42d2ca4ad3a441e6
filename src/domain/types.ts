/** An instant as an ISO 8601 string with a UTC offset or `Z`. */
export type IsoDateTime = string;

export interface Coordinate {
  lat: number;
  lon: number;
}

export interface TimeRange {
  start: IsoDateTime;
  end: IsoDateTime;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type UnitSystem = 'metric' | 'imperial';

export type ActivityType =
  | 'running'
  | 'walking'
  | 'hiking'
  | 'cycling'
  | 'swimming'
  | 'paddling'
  | 'rowing'
  | 'skiing'
  | 'snowboarding'
  | 'skating'
  | 'wheelchair'
  | 'climbing'
  | 'strength'
  | 'yoga'
  | 'other';

export interface WorkoutTotals {
  distanceM: number | null;
  energyKcal: number | null;
  avgHr: number | null;
  maxHr: number | null;
}

export interface Workout extends WorkoutTotals, TimeRange {
  id: string;
  activityType: ActivityType;
  /** Excludes pauses. */
  durationS: number;
  /** Provisional on iOS: only a loaded route confirms it. */
  hasRoute: boolean;
  /** Null selects the device's offset on the workout's date. */
  utcOffsetMinutes: number | null;
  sourceName: string | null;
  pauses: TimeRange[];
}

export interface RoutePoint extends Coordinate {
  t: IsoDateTime;
  altM: number | null;
  hAccM: number | null;
}

export interface HeartRateSample {
  timeMs: number;
  bpm: number;
}

export type MediaType = 'photo' | 'video';

/** The fields that a library query returns without opening the file. */
export interface MediaSummary {
  assetId: string;
  type: MediaType;
  /** For a video, the start of recording. */
  captureTime: IsoDateTime;
  /**
   * `YYYY-MM-DDTHH:mm:ss`, set when the file has no UTC offset. It is resolved in each workout's
   * offset and overrides `captureTime`.
   */
  localCaptureTime: string | null;
  durationS: number | null;
  /** Upright pixel size: orientation and rotation are already applied. */
  width: number;
  height: number;
}

export type LocationAccess = 'writable' | 'readOnly' | 'unreadable';

/** Why `locationAccess` is not `writable`. */
export type LocationRestriction =
  | 'permissionDenied'
  | 'unreadableFile'
  | 'unsupportedFormat'
  | 'sharedOrSynced';

export interface MediaItem extends MediaSummary {
  lat: number | null;
  lon: number | null;
  /** Null until `MediaLibrary.getOriginalInfo` probes the item. */
  isCloudOnly: boolean | null;
  originalBytes: number | null;
  /** EXIF make and model, else the pixel size with the long edge first, such as `4032x3024`. */
  cameraKey: string;
  locationAccess: LocationAccess;
  locationRestriction: LocationRestriction | null;
}

/** Seconds added to the capture time of `assetIds` before they are matched to `workoutId`. */
export interface ClockOffset {
  workoutId: string;
  assetIds: string[];
  offsetS: number;
}

export type ProductType = 'monthly' | 'lifetime';

export interface Entitlement {
  pro: boolean;
  /** `lifetime` when the user owns both products. */
  productType: ProductType | null;
  /** Informational: a past value does not end Pro. Always null on Android. */
  expiresAt: IsoDateTime | null;
  trialEligible: boolean;
  /** True while a subscription renews, also beside a lifetime purchase. */
  hasActiveSubscription: boolean;
}

export type OriginalDownloadPolicy = 'off' | 'wifi' | 'always';

export type NetworkType = 'wifi' | 'cellular' | 'offline';

export type BaseMapStyle = 'standard' | 'satellite' | 'muted';

/** A Web Mercator area. Its height follows from the aspect ratio of the image that shows it. */
export interface MapRegion {
  center: Coordinate;
  /** The area's width as a fraction of the world's width. */
  mercatorWidth: number;
}
