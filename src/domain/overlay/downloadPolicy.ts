import type { NetworkType, OriginalDownloadPolicy } from '../types';

export type DownloadDecision = 'notNeeded' | 'automatic' | 'needsConsent' | 'offline';

/** Applies to previews as well as originals, because both come from the cloud. */
export function canDownloadAutomatically(
  policy: OriginalDownloadPolicy,
  networkType: NetworkType,
): boolean {
  return policy === 'always'
    ? networkType !== 'offline'
    : policy === 'wifi' && networkType === 'wifi';
}

export function decideDownload(
  isCloudOnly: boolean,
  policy: OriginalDownloadPolicy,
  networkType: NetworkType,
): DownloadDecision {
  if (!isCloudOnly) {
    return 'notNeeded';
  }
  if (networkType === 'offline') {
    return 'offline';
  }
  return canDownloadAutomatically(policy, networkType) ? 'automatic' : 'needsConsent';
}

/**
 * `consentedNetworkType` is the connection on which the user agreed to the download, if they did.
 * Consent on cellular covers Wi-Fi, but not the reverse.
 */
export function isDownloadPermitted(
  policy: OriginalDownloadPolicy,
  networkType: NetworkType,
  consentedNetworkType: NetworkType | null,
): boolean {
  const isConsented =
    networkType === 'wifi'
      ? consentedNetworkType !== null
      : networkType === 'cellular' && consentedNetworkType === 'cellular';
  return isConsented || canDownloadAutomatically(policy, networkType);
}
