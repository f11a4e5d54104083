export { ads } from './logic/pacing';
export { AdBanner, InterstitialHost } from './ui/Ads';
