import { decideDownload, isDownloadPermitted } from '../downloadPolicy';

describe('decideDownload', () => {
  it.each([
    ['off', 'wifi', 'needsConsent'],
    ['off', 'cellular', 'needsConsent'],
    ['off', 'offline', 'offline'],
    ['wifi', 'wifi', 'automatic'],
    ['wifi', 'cellular', 'needsConsent'],
    ['wifi', 'offline', 'offline'],
    ['always', 'wifi', 'automatic'],
    ['always', 'cellular', 'automatic'],
    ['always', 'offline', 'offline'],
  ] as const)('with policy %s on %s returns %s', (policy, networkType, expected) => {
    expect(decideDownload(true, policy, networkType)).toBe(expected);
  });

  it('needs no download for a local original, even offline', () => {
    expect(decideDownload(false, 'off', 'offline')).toBe('notNeeded');
  });
});

describe('isDownloadPermitted', () => {
  it('extends consent given on cellular to Wi-Fi', () => {
    expect(isDownloadPermitted('off', 'wifi', 'cellular')).toBe(true);
  });

  it('does not extend consent given on Wi-Fi to cellular', () => {
    expect(isDownloadPermitted('off', 'cellular', 'wifi')).toBe(false);
  });

  it('is false offline, with or without consent', () => {
    expect(isDownloadPermitted('always', 'offline', 'cellular')).toBe(false);
  });
});
